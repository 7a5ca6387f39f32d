import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpdateProfile } from '../../../shared/account/useUpdateProfile';
import { spacing } from '../../../shared/constants/theme';
import { VOICES, type VoiceId } from '../../../shared/voices';
import { useActiveVoiceId } from '../../billing/hooks/useActiveVoiceId';
import { useIsPremium } from '../../billing/hooks/useIsPremium';
import { useVoicePreview } from '../hooks/useVoicePreview';
import { VoiceCard } from './VoiceCard';

/** Every voice can be previewed. Choosing a locked one opens the Paywall. */
export function VoicePicker() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const activeVoiceId = useActiveVoiceId();
  const updateProfile = useUpdateProfile();
  const { playingVoiceId, playPreview, stopPreview } = useVoicePreview();
  const [lockedVoiceId, setLockedVoiceId] = useState<VoiceId | null>(null);

  // The voice that led to the Paywall is selected once the purchase succeeds.
  useEffect(() => {
    if (isPremium && lockedVoiceId) {
      setLockedVoiceId(null);
      updateProfile({ voice_id: lockedVoiceId });
    }
  }, [isPremium, lockedVoiceId, updateProfile]);

  function selectVoice(voiceId: VoiceId, isLocked: boolean) {
    setLockedVoiceId(isLocked ? voiceId : null);
    if (isLocked) {
      navigation.navigate('Paywall');
    } else {
      updateProfile({ voice_id: voiceId });
    }
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('settings.voice.title')}
      style={styles.list}
    >
      {VOICES.map(voice => {
        const isLocked = voice.premium && !isPremium;
        const isPlaying = voice.id === playingVoiceId;
        return (
          <VoiceCard
            key={voice.id}
            voice={voice}
            isSelected={voice.id === activeVoiceId}
            isLocked={isLocked}
            isPlaying={isPlaying}
            onSelect={() => selectVoice(voice.id, isLocked)}
            onTogglePreview={() =>
              isPlaying ? stopPreview() : playPreview(voice.id)
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
