import type { Tone, Voice } from '../types.ts';

export const DEFAULT_VOICE: Voice = {
  tone: 'friendly',
  instructions: '',
  guardrails: [],
  greeting: '',
  signOff: '',
  emojiUse: 'some',
};

/** What a reply does when it has no facts to give. */
export type Line = 'praise' | 'emoji' | 'gratitude' | 'greeting' | 'unknown' | 'remark' | 'sorry';

type Phrasebook = Record<Line | 'hello' | 'opener' | 'apology' | 'emojis', string[]>;

const FRIENDLY: Phrasebook = {
  hello: ['Hi!', 'Hey!', 'Hi there!', 'Hello!'],
  opener: ['Thanks for asking!', 'Happy to help!', 'Hi!', 'Hey!', ''],
  apology: ['We’re sorry about that.', 'So sorry to hear that.'],
  emojis: ['😊', '💛', '🙂', '✨'],
  praise: [
    'Thank you so much!',
    'That’s so kind, thank you!',
    'So glad you like it!',
    'Thank you, that made our day!',
    'That means a lot, thank you!',
  ],
  emoji: ['Thank you!', 'Thanks for the love!', 'Thanks so much!', 'We appreciate you!'],
  gratitude: ['You’re very welcome!', 'Any time!', 'Our pleasure!'],
  greeting: ['How can we help?', 'What can we do for you?'],
  unknown: [
    'Thanks for asking! We don’t have that answer to hand.',
    'Good question! We’re not sure about that one. Could you tell us a little more?',
  ],
  remark: ['Thanks for writing to us.', 'Thanks for getting in touch.'],
  sorry: [
    'We’re sorry to hear that. Could you tell us more about what happened?',
    'So sorry about this. Could you send us a few more details?',
  ],
};

const PROFESSIONAL: Phrasebook = {
  hello: ['Hello.', 'Hello, and thank you for your message.'],
  opener: ['Thank you for asking.', 'Thank you for your question.', 'Hello.', ''],
  apology: ['We are sorry to hear that.', 'We apologise for the trouble.'],
  emojis: ['🙂'],
  praise: [
    'Thank you for your kind words.',
    'Thank you. We are glad you like it.',
    'We appreciate it, thank you.',
  ],
  emoji: ['Thank you.', 'Thank you for your support.', 'Much appreciated.'],
  gratitude: ['You are welcome.', 'Our pleasure.'],
  greeting: ['How can we help you?', 'How may we help?'],
  unknown: [
    'Thank you for your question. We do not have that information to hand.',
    'We cannot confirm that at the moment. Could you give us a few more details?',
  ],
  remark: ['Thank you for writing to us.', 'Thank you for getting in touch.'],
  sorry: [
    'We are sorry to hear this. Could you tell us more about what happened?',
    'We are sorry about your experience. Could you share the details?',
  ],
};

const PLAYFUL: Phrasebook = {
  ...FRIENDLY,
  hello: ['Hey hey!', 'Well hello!', 'Hiya!'],
  opener: ['Ooh, good one!', 'Glad you asked!', 'Here’s the scoop!', 'Hey hey!'],
  emojis: ['🎉', '✨', '🙌', '😄'],
  praise: [
    'Stop it, we’re blushing!',
    'You just made our day!',
    'You have excellent taste!',
    'Aww, you’re the best!',
  ],
  emoji: ['Right back at you!', 'Feeling the love!', 'You’re the best!'],
  gratitude: ['Any time!', 'You got it!', 'Always a pleasure!'],
  unknown: [
    'Ooh, you’ve got us there! We don’t have that answer to hand.',
    'That one has us stumped! Could you tell us a little more?',
  ],
};

/** The built-in writer cannot follow free text, so a custom tone borrows the friendly wording. */
export const PHRASEBOOKS: Record<Tone, Phrasebook> = {
  friendly: FRIENDLY,
  professional: PROFESSIONAL,
  playful: PLAYFUL,
  custom: FRIENDLY,
};
