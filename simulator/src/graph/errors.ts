import { opaqueId } from '../world/state.ts';

interface ErrorShape {
  code: number;
  subcode?: number;
  message: string;
  status?: number;
  headers?: Record<string, string>;
}

/** A refusal that is answered in the Graph API's error envelope. */
export class GraphError extends Error {
  constructor(readonly shape: ErrorShape) {
    super(shape.message);
  }

  get envelope(): object {
    const { code, subcode, message } = this.shape;
    return {
      error: {
        message: `(#${code}) ${message}`,
        type: 'OAuthException',
        code,
        error_subcode: subcode,
        fbtrace_id: opaqueId('A', 16),
      },
    };
  }
}

/** The refusals that Instagram's own rules lead to. */
export const ERRORS = {
  unknown: { code: 1, status: 500, message: 'An unknown error has occurred.' },
  badToken: { code: 190, message: 'Error validating access token.' },
  notFound: { code: 100, subcode: 33, message: 'The object does not exist or cannot be loaded.' },
  windowClosed: {
    code: 10,
    subcode: 2534022,
    message: 'This message is sent outside of allowed window.',
  },
  alreadyReplied: { code: 100, subcode: 2534023, message: 'The comment already has a reply.' },
  unusableComment: {
    code: 100,
    subcode: 2534025,
    message: 'The comment is invalid for a private reply.',
  },
  noSuchPerson: { code: 100, subcode: 2534014, message: 'No matching Instagram user.' },
  blocked: { code: 551, subcode: 1545041, message: "This person isn't available right now." },
  tooLong: { code: 100, subcode: 2534038, message: 'The message is over 1000 characters.' },
  badMessage: { code: 100, subcode: 2534015, message: 'Invalid message data.' },
  noConsent: {
    code: 230,
    status: 403,
    message: 'User consent is required to access user profile.',
  },
  policyBlock: {
    code: 368,
    message: 'The action attempted has been deemed abusive or is disallowed.',
  },
  fieldsOnReply: { code: 20, subcode: 1772107, message: 'The comment could not be added.' },
} satisfies Record<string, ErrorShape>;

/** Code 100 with no subcode: a parameter that Instagram does not accept. */
export function invalid(message: string): GraphError {
  return new GraphError({ code: 100, message });
}

/** A rate limit, with the usage header that says how many minutes it will last. */
export function throttled(accountId: string, minutes: number): ErrorShape {
  const usage = {
    type: 'instagram',
    call_count: 100,
    total_cputime: 25,
    total_time: 25,
    estimated_time_to_regain_access: minutes,
  };
  return {
    code: 613,
    subcode: 2534040,
    message: 'Calls to this api have exceeded the rate limit.',
    headers: { 'x-business-use-case-usage': JSON.stringify({ [accountId]: [usage] }) },
  };
}
