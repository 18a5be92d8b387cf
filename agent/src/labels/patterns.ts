/** Phrases that the public training sets lack. All are matched against folded words. */

function anyOf(...patterns: string[]): RegExp {
  return new RegExp(`\\b(?:${patterns.join('|')})\\b`);
}

export const QUESTION = anyOf(
  '^(?:(?:hi|hello|hey|and|but|so|also|ok|please|pls) )*(?:what(?! an? )|whats|when|where|wheres|which|who|why|how(?! (?:cute|beautiful|lovely|pretty|gorgeous|cool|sweet|nice)\\b)|is|are|does|do|did|can(?! not)|could|will|would(?! love| recommend)|should|any)',
  '(?:do|does|can|could|will|would|are) (?:you|u|i|we)',
  'how (?:much|many|long|do|can|to)|is (?:it|this|there)|tell me|let me know|wondering',
);

const WANTS_IT =
  '(?:i|ill) (?:want|need|take) (?:this|these|one|two|it)(?! to| for me)|^(?:want|need) (?:this|these|one|it)|take my money';

/** Enthusiasm for a product, which asks for nothing. */
export const KEEN = anyOf(WANTS_IT, 'just (?:ordered|bought) (?:mine|one|two|it|this|these)');

export const PURCHASE = anyOf(
  'prices?|pricing|how much (?:is|are|for|does|do|would)|^how much|how much$|^pp|^cost|^link|link (?:please|pls|plz)',
  '(?:where|how) (?:can|do|could|to) (?:i |we )?(?:buy|order|purchase|book|get (?:this|these|one|it|them))',
  '(?:want|like|love|need|going) to (?:buy|order|purchase|book)|can i (?:buy|order|purchase|book|get (?:one|two|\\d+))',
  WANTS_IT,
  '(?:im|i am) looking for|any (?:discounts?|offers?)|do (?:you|u) (?:have|stock|carry)',
  'in stock|restock\\w*|for sale|still available|(?:this|it|these|they) available|^available',
  '(?:do|can) (?:you|u) (?:ship|deliver|sell)|(?:come|have (?:this|it|these|them)) in|what sizes?|(?:discount|promo|coupon) codes?',
);

export const SPAM = anyOf(
  '(?:check|visit|see|click)(?: out)? my (?:page|profile|bio|channel|account|story|link)|link in my bio',
  'follow (?:me|back|4 follow|for follow)|f4f|l4l|sub4sub|(?:free|buy|get|gain|more|real|cheap) (?:\\d+k? )?followers',
  'promote (?:it|this) on|send (?:me )?(?:this |the )?pic (?:on|to)|dm (?:us|me) (?:for|to) (?:a )?(?:collab|promo|promotion|feature|shoutout)',
  '(?:bitcoin|crypto|forex|binary) (?:invest|trad|mining|profit|signal|expert|giveaway)\\w*|invest\\w* in (?:bitcoin|crypto|forex)',
  '(?:earn|make|made|earned) \\d[\\d k]* (?:a|per|every|in one|in a) (?:day|week)|you(?: have|ve)? won|claim your|sugar (?:daddy|mommy)|onlyfans',
);

/** Words that spammers use of themselves, here said of the shop. */
export const TO_THE_SHOP = anyOf('(?:check|love|like|follow) (?:your|ur)');

export const ABUSE = anyOf(
  'kill (?:yourself|urself|you)|kys|go die|hope you die',
  '(?:you|u|youre|ur) (?:are |r |guys are |people are )?(?:an? |so |such an? |all )?(?:idiots?|morons?|stupid|losers?|ugly|scum|pathetic)',
);

export const COMPLAINT = anyOf(
  'scam\\w*|rip ?off|ripped off|fraudsters?|cheat(?:ed|ers|ing)|liars?|thieves|unacceptable|disappoint\\w*|worst|terrible|horrible|awful|disgust\\w*|useless|rubbish|garbage|trash|pathetic|ridiculous|overpriced|rude|furious|angry|upset|unhappy|complain\\w*|ugly|hate|sucks',
  '(?:poor|bad|cheap|low) (?:quality|service|experience|product)|waste of|never (?:again|buying|ordering|shopping)|not (?:happy|satisfied|impressed|worth|as described|what i ordered)|(?:do not|dont) buy|thanks for nothing',
  '(?<!\\bif (?:\\w+ ){0,4})(?:(?:arrived|came|is|was|are|were|its|received an?|got an?) (?:\\w+ )?(?:broken|damaged|defective|faulty|torn|ripped|chipped|dented|scratched|smashed|shattered|crushed|cracked|stained|leaking|mouldy|moldy)|(?:cracked|chipped|faded|ripped|tore|leaked|peeled|snapped) (?:after|within|already|on the first)|fell apart|broke|shrank|stopped working|exploded|ruined|caught fire)',
  '(?:got|made (?:me|us|him|her|my \\w+)) (?:\\w+ )?(?:sick|ill)|(?:got|gave (?:me|us|him|her|my \\w+)) an? (?:rash|infection)|food poisoning|had an allergic|(?:cut|burnt|burned|hurt) (?:myself|(?:my|his|her) (?:hand|finger|lip|mouth|skin|face)s?)',
  'my (?:lawyer|solicitor|attorney)|legal action|(?:sue|suing|report|reporting) (?:you|u)',
  '(?:so|too) (?:slow|expensive)|(?:takes?|taking|took) (?:(?:so|too) long|forever|ages)|another (?:day|week|month) (?:without|and no)',
  '(?:sent|received|got) (?:me )?(?:the |a )?wrong|(?:want|give me|demand) (?:my money back|a refund|my refund)|charged (?:me )?twice',
  '(?:i (?:get|have|need|want)|id like|would like) an? (?:full )?refund(?! if)|refund (?:me|my)|wrong (?:item|product)|(?<!\\bif (?:\\w+ ){0,4})(?:item|piece|part) (?:is|was) missing',
  'never (?:arrived|came|received|got my|showed up)|still waiting|still (?:no|nothing)|still (?:hasnt|havent|not|has not|have not) (?:\\w+ )?(?:arrived|come|here|received|heard|got|shipped|delivered)',
  '(?:order|parcel|package) (?:\\w+ )?(?:hasnt|has not|didnt|did not) (?:arrived?|come)|(?:no one|nobody) (?:\\w+ )?(?:answer|repl|respond)\\w*|ignor(?:ed|ing) (?:me|my)',
);
