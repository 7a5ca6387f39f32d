import { StyleSheet, View } from 'react-native';
import type { Step } from '../../../shared/api/types';
import { colors, radii, type ColorName } from '../../../shared/constants/theme';
import { DriveText } from './DriveText';

type Props = { roadRef: string; roadClass: Step['road_class'] };

function getSignColors({ roadRef, roadClass }: Props): {
  background: ColorName;
  text: ColorName;
} {
  // A motorway's exit slip has the motorway class and the next road's number.
  if (/^M\d|\(M\)$/.test(roadRef)) {
    return { background: 'signMotorway', text: 'text' };
  }
  // In Great Britain, OSM tags the green-signed primary routes as `trunk`.
  if (roadClass === 'trunk') {
    return { background: 'signPrimary', text: 'signPrimaryText' };
  }
  return { background: 'text', text: 'signText' };
}

/** A road number in the colours of its signs. */
export function RoadBadge(props: Props) {
  const { background, text } = getSignColors(props);
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <DriveText variant="bodyStrong" color={text}>
        {props.roadRef}
      </DriveText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 7, borderRadius: radii.sm },
});
