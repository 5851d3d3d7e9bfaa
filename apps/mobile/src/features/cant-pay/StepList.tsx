import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup, Stack, Text } from '../../components';
import { makeStyles, radius, space } from '../../design';
import { wordStep, type Plan, type Step } from './plan';

interface StepListProps {
  plan: Plan;
  /** What stands under a step's name. */
  detail: (step: Step, index: number) => ReactNode;
}

export function StepList({ plan, detail }: StepListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <RowGroup>
      {plan.steps.map((step, index) => (
        <View key={index} testID="plan-step" style={styles.step}>
          <View style={styles.number}>
            <Text variant="label" color="primary">
              {index + 1}
            </Text>
          </View>
          <Stack gap="xs" style={styles.words}>
            <Text variant="strong">{wordStep(t, step, plan.home.today)}</Text>
            {detail(step, index)}
          </Stack>
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = makeStyles((colors) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: space.lg },
  number: {
    minWidth: space.xl,
    minHeight: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  words: { flex: 1 },
}));
