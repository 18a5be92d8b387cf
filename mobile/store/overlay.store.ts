import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Question {
  title: string;
  body?: string;
  action: string;
  isDanger?: boolean;
}

interface OverlayState {
  notice: { text: string; isError: boolean } | null;
  question: (Question & { answer: (isYes: boolean) => void }) | null;
}

export const useOverlay = create<OverlayState>(() => ({ notice: null, question: null }));

/** Shows a short notice at the top of the screen. */
export function notify(text: string, isError = false): void {
  useOverlay.setState({ notice: { text, isError } });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Asks a yes-or-no question in a sheet. `Alert` does nothing on the web. */
export function ask(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (isYes: boolean): void => {
      useOverlay.setState({ question: null });
      resolve(isYes);
    };
    useOverlay.setState({ question: { ...question, answer } });
  });
}
