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
import { PlanOption } from './components/PlanOption';
import { BENEFITS } from './constants';
import { useBilling } from './useBilling';
import { describePlan, describeProblem } from './wording';

export function ProScreen() {
  const current = useSelector(selectPlan);
  const isOnSale = !current.isPro || current.hasEnded;
  const { title, detail } = describePlan(current);
  const { plans, planId, problem, running, choosePlan, subscribe, restore } = useBilling(isOnSale);
  // The tab and the screen above the Editor are the same one, and only one should be on offer.
  if (!useIsFocused()) return null;

  return (
    <Page>
      <Card>
        <Txt role="heading" aria-level={2} variant="title">
          {title}
        </Txt>
        {detail && <Txt tone="muted">{detail}</Txt>}
        {BENEFITS.map((benefit) => (
          <Row key={benefit}>
            <Icon name="check-circle" size={20} tone="success" />
            <Txt style={layout.fill}>{benefit}</Txt>
          </Row>
        ))}
      </Card>

      {isOnSale && plans && (
        <Row role="radiogroup" aria-label="Plan" style={layout.wrap}>
          {plans.map((plan) => (
            <PlanOption key={plan.id} plan={plan} selected={plan.id === planId} onChoose={choosePlan} />
          ))}
        </Row>
      )}
      {isOnSale && !plans && !problem && <ActivityIndicator aria-label="Loading plans" color={colors.brand} />}
      <Txt variant="small" tone="muted" center>
        This is a test store. It charges nothing.
      </Txt>
      <ErrorText>{describeProblem(problem, current)}</ErrorText>
      {isOnSale && (
        <Button
          testID="subscribe"
          title={current.hasEnded ? 'Renew' : 'Subscribe'}
          busy={running === 'subscribe'}
          onPress={subscribe}
        />
      )}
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
