import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { spacing } from '../../../shared/constants/theme';

type Props = { heading: string; body: string };

export function TextSection({ heading, body }: Props) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {heading}
      </AppText>
      <AppText selectable color="textSecondary">
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
