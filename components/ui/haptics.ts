import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof HAPTIC_EFFECTS;

export async function playHaptic(effect: HapticEffect): Promise<void> {
  try {
    await HAPTIC_EFFECTS[effect]();
  } catch {
    // Devices without a vibration motor reject the call; the feedback is optional.
  }
}
