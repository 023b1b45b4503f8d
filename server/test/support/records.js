import {createEmail} from '../../../dev/testing/company.js';
import {DEFAULT_INSTANT} from '../../../dev/testing/testServer.js';
import {TRIP} from '../../../dev/testing/trip.js';

export const PUNCH = {deviceTime: DEFAULT_INSTANT, lat: 3.1, lng: 101.6};

export const buildPerson = () => ({name: 'Nur Aina', email: createEmail()});

export const invitePerson = ({hr}) => hr.post('/admin/people', buildPerson());

export const submitTrip = ({owner}) => owner.post('/requests', TRIP);

export const saveDraft = ({owner}, body = TRIP) =>
  owner.post('/requests', {...body, isDraft: true});

export const recordPunch = ({owner}, photoUrl) =>
  owner.post('/attendance', {...PUNCH, photoUrl});
