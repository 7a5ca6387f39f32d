import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Touchable } from '../../../shared/components/Touchable';
import { maxFontScales, spacing } from '../../../shared/constants/theme';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';

type Props = { preface: string };

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalLinks({ preface }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.wrapped]}>
      <AppText
        variant="label"
        maxFontSizeMultiplier={maxFontScales.limited}
        color="textSecondary"
        align="center"
      >
        {preface}
      </AppText>
      <View style={styles.links}>
        {LEGAL_DOCUMENTS.map((document, index) => (
          <Fragment key={document}>
            {index > 0 && (
              <AppText
                aria-hidden
                variant="label"
                maxFontSizeMultiplier={maxFontScales.limited}
                color="textSecondary"
              >
                ·
              </AppText>
            )}
            <Touchable
              role="link"
              label={t(`legal.${document}.link`)}
              onPress={() => navigation.navigate('LegalDocument', { document })}
              style={styles.link}
            >
              <AppText
                variant="label"
                maxFontSizeMultiplier={maxFontScales.limited}
                color="accent"
              >
                {t(`legal.${document}.link`)}
              </AppText>
            </Touchable>
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
  wrapped: { marginTop: 0 },
  links: { flexDirection: 'row', alignItems: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: 6 },
});
