import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../platform/PlatformContext';
import { getPreviewClip, type VoiceId } from '../../../shared/voices';
import { showToast } from '../../../store/toastStore';

/** Plays one voice's sample at a time, and stops when the screen loses focus. */
export function useVoicePreview() {
  const { t } = useTranslation();
  const { audioPlayer, audioFocus } = usePlatform();
  const [playingVoiceId, setPlayingVoiceId] = useState<VoiceId | null>(null);
  const currentPlayback = useRef<symbol | null>(null);

  const stopPreview = useCallback(() => {
    if (currentPlayback.current) {
      currentPlayback.current = null;
      setPlayingVoiceId(null);
      audioPlayer.stop();
      audioFocus.release();
    }
  }, [audioFocus, audioPlayer]);

  useFocusEffect(useCallback(() => stopPreview, [stopPreview]));

  async function playPreview(voiceId: VoiceId) {
    const playback = Symbol(voiceId);
    currentPlayback.current = playback;
    setPlayingVoiceId(voiceId);
    const clip = getPreviewClip(voiceId);
    const hasFocus = await audioFocus.request();
    if (currentPlayback.current !== playback) {
      return;
    }
    const result = hasFocus
      ? await audioPlayer.play(clip.audio_file, clip.duration_ms)
      : 'failed';
    if (currentPlayback.current === playback) {
      stopPreview();
    }
    if (result === 'failed') {
      showToast(t('settings.voice.previewFailed'));
    }
  }

  return { playingVoiceId, playPreview, stopPreview };
}
