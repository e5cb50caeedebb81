import alerts from './alerts.json';
import auth from './auth.json';
import calculator from './calculator.json';
import common from './common.json';
import documents from './documents.json';
import loans from './loans.json';
import profile from './profile.json';
import publish from './publish.json';
import rates from './rates.json';
import request from './request.json';
import review from './review.json';
import schedule from './schedule.json';
import staff from './staff.json';
import tranches from './tranches.json';
import viewer from './viewer.json';
import welcome from './welcome.json';

export const english = {
  alerts,
  auth,
  calculator,
  common,
  documents,
  loans,
  profile,
  publish,
  rates,
  request,
  review,
  schedule,
  staff,
  tranches,
  viewer,
  welcome,
};
