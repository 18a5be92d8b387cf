import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { queryClient } from '@/lib/query-client';
import { useNetwork } from '@/store/network.store';
import { useOverlay } from '@/store/overlay.store';
import { useReview } from '@/store/review.store';
import { useSession } from '@/store/session.store';
import { useUnsent } from '@/store/unsent.store';
import { server, type Answers } from './stand-in';

// The router's testing library swaps in Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

/** Starts the whole app afresh at a path, against the stand-in server. */
export async function open(initialUrl: string, answers: Answers = {}, token = 'session-token') {
  Object.assign(server, { answers, calls: [] });
  queryClient.clear();
  await AsyncStorage.clear();
  for (const store of [useNetwork, useOverlay, useReview, useUnsent])
    store.setState(store.getInitialState(), true);
  await useSession.persist.rehydrate();
  useSession.setState({ token, accountId: null, abandoned: [] });
  renderRouter('./app', { initialUrl });
  await pass(0);
}

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const see = async (text) =>
  expect((await screen.findAllByText(text, {}, { timeout: 5000 })).length).toBeGreaterThan(0);
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass(500);
}
