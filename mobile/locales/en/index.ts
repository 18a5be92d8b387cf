import auth from './auth.json';
import automations from './automations.json';
import common from './common.json';
import content from './content.json';
import home from './home.json';
import inbox from './inbox.json';
import insights from './insights.json';
import review from './review.json';
import settings from './settings.json';
import subscribers from './subscribers.json';
import time from './time.json';
import train from './train.json';

export const en = {
  auth,
  automations,
  common,
  content,
  home,
  inbox,
  insights,
  review,
  settings,
  subscribers,
  time,
  train,
};
