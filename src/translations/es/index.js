import address from './address.json';
import auth from './auth.json';
import camera from './camera.json';
import common from './common.json';
import customers from './customers.json';
import errors from './errors.json';
import jobs from './jobs.json';
import map from './map.json';
import media from './media.json';
import plan from './plan.json';
import proof from './proof.json';
import run from './run.json';
import settings from './settings.json';
import shifts from './shifts.json';
import staff from './staff.json';
import uploads from './uploads.json';

export default {
  address,
  auth,
  camera,
  common,
  customers,
  errors,
  jobs,
  map,
  media,
  plan,
  proof,
  run,
  settings,
  shifts,
  staff,
  uploads,
};
