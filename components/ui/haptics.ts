import * as Haptics from 'expo-haptics';

/** For a snap or a drop. */
export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function playGradeHaptic(isCorrect: boolean): void {
  void Haptics.notificationAsync(
    isCorrect ? Haptics.NotificationFeedbackType.Success : Haptics.NotificationFeedbackType.Warning,
  );
}
