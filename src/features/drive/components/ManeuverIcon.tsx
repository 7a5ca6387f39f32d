import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Step } from '../../../shared/api/types';
import { Icon } from '../../../shared/components/Icon';
import type { ColorName } from '../../../shared/constants/theme';
import { ArrowGraphic } from './ArrowGraphic';
import { getArrowShape } from './arrowShapes';

type Props = { step: Step; size: number; color?: ColorName };

export const ManeuverIcon = memo(function ManeuverIconView({
  step,
  size,
  color = 'text',
}: Props) {
  if (step.maneuver === 'arrive') {
    return (
      <View style={[styles.flag, { width: size, height: size }]}>
        <Icon name="flag-variant" size={size * 0.85} color="success" />
      </View>
    );
  }
  return (
    <ArrowGraphic shapes={[getArrowShape(step)]} size={size} color={color} />
  );
});

const styles = StyleSheet.create({
  flag: { alignItems: 'center', justifyContent: 'center' },
});
