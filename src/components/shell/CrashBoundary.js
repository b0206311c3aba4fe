import { ErrorBoundary } from 'react-error-boundary';
import { Button } from '../controls/Button';
import { EmptyState } from '../controls/EmptyState';

const Fallback = ({ resetErrorBoundary }) => (
  <EmptyState icon="alert-circle-outline" title="Something went wrong" hint="Your designs are safe.">
    <Button title="Try again" onPress={resetErrorBoundary} />
  </EmptyState>
);

export const CrashBoundary = (props) => <ErrorBoundary FallbackComponent={Fallback} {...props} />;
