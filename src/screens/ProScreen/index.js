import { useIsFocused } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/controls/Button';
import { ErrorText } from '../../components/controls/Field';
import { Icon } from '../../components/controls/Icon';
import { Card, layout, Page, Row } from '../../components/controls/layout';
import { Txt } from '../../components/controls/Txt';
import { colors } from '../../constants/theme';
import { selectPlan } from '../../store/plan/planSlice';
import { formatDay } from '../../utils/dates';
import { PlanOption } from './components/PlanOption';
import { BENEFITS } from './constants';
import { useBilling } from './useBilling';

export function ProScreen() {
  const { isPro, entitlement } = useSelector(selectPlan);
  const { plans, planId, problem, running, choosePlan, subscribe, restore } = useBilling();
  // The tab and the screen above the Editor are the same one, and only one should be on offer.
  if (!useIsFocused()) return null;

  return (
    <Page>
      <Card>
        <Txt role="heading" aria-level={2} variant="title">
          {isPro ? 'You have Pro' : 'Get the whole workshop'}
        </Txt>
        {isPro && entitlement.expiresAt && (
          <Txt tone="muted">
            Your {entitlement.plan} plan runs to {formatDay(entitlement.expiresAt)}.
          </Txt>
        )}
        {BENEFITS.map((benefit) => (
          <Row key={benefit}>
            <Icon name="check-circle" size={20} tone="success" />
            <Txt style={layout.fill}>{benefit}</Txt>
          </Row>
        ))}
      </Card>

      {!isPro && plans && (
        <Row role="radiogroup" aria-label="Plan" style={layout.wrap}>
          {plans.map((plan) => (
            <PlanOption key={plan.id} plan={plan} selected={plan.id === planId} onChoose={choosePlan} />
          ))}
        </Row>
      )}
      {!plans && !problem && <ActivityIndicator aria-label="Loading plans" color={colors.brand} />}
      <Txt variant="small" tone="muted" center>
        This is a test store. It charges nothing.
      </Txt>
      <ErrorText>{problem}</ErrorText>
      {!isPro && <Button testID="subscribe" title="Subscribe" busy={running === 'subscribe'} onPress={subscribe} />}
      <Button
        testID="restore"
        kind="secondary"
        title="Restore purchases"
        busy={running === 'restore'}
        onPress={restore}
      />
    </Page>
  );
}
