import {addActivatedPerson} from '../../apiClient.js';
import {createJpeg} from '../../testing/images.js';

/**
 * Returns the commands that write a history through the API, and what they
 * collect: `clients` and `ids` by name, and `idempotentWrites`. A `caller` is a
 * key of `clients`; a `monthDay` is `MM-DD` in 2026.
 */
export function createHistoryBuilder(backend) {
  const clients = {};
  const ids = {};
  const idempotentWrites = [];
  let photoCount = 0;

  const getInstant = (monthDay, time) => `2026-${monthDay}T${time}:00+08:00`;
  const setTime = (monthDay, time = '10:00') =>
    backend.clock.set(getInstant(monthDay, time));

  async function postWithKey(caller, url, fields) {
    const body = {
      ...fields,
      idempotencyKey: `recorded-key-${idempotentWrites.length}`,
    };
    const record = await clients[caller].post(url, body);
    idempotentWrites.push({caller, url, body, id: record.id});
    return record;
  }

  async function submitRequest(name, caller, body) {
    ids[name] = (await postWithKey(caller, '/requests', body)).id;
  }

  async function decideRequest(name, caller = 'hr', fields) {
    const url = `/requests/${ids[name]}`;
    const {version} = await clients[caller].get(url);
    await clients[caller].post(`${url}/decide`, {
      version,
      decision: 'approve',
      ...fields,
    });
  }

  async function uploadPhoto(caller) {
    photoCount += 1;
    return clients[caller].uploadImage(
      await createJpeg({width: 8 + photoCount, height: 8}),
    );
  }

  return {
    server: backend.server,
    clients,
    ids,
    idempotentWrites,
    getInstant,
    setTime,
    postWithKey,
    submitRequest,
    decideRequest,
    uploadPhoto,
    async addApprovedRequest(name, caller, body) {
      await submitRequest(name, caller, body);
      await decideRequest(name);
    },
    async addPerson(key, fields, caller = 'hr') {
      clients[key] = await addActivatedPerson(backend, clients[caller], {
        email: `${key.toLowerCase()}@example.com`,
        ...fields,
      });
    },
    editPerson: (key, changes) =>
      clients.hr.patch(`/admin/people/${clients[key].id}`, changes),
    async addCatalogEntry(name, catalog, fields) {
      ids[name] = (await clients.hr.post(`/admin/${catalog}`, fields)).id;
    },
    postPunch(caller, monthDay, time, fields) {
      setTime(monthDay, time);
      return postWithKey(caller, '/attendance', {
        deviceTime: getInstant(monthDay, time),
        lat: 3.139,
        lng: 101.6869,
        ...fields,
      });
    },
    async lockMonth(name, month, caller = 'hr') {
      const {id, version} = await clients[caller].post('/admin/pay-runs/run', {
        month,
      });
      await clients[caller].post(`/admin/pay-runs/${id}/lock`, {version});
      ids[name] = id;
    },
    buildTrip: (monthDay, fields) => ({
      type: 'mileage',
      date: `2026-${monthDay}`,
      fromPlace: 'Head office',
      toPlace: 'Port Klang',
      km: 36.7,
      purpose: 'Delivery',
      ...fields,
    }),
    buildLeave: (typeName, start, end, fields) => ({
      type: 'leave',
      leaveTypeId: ids[typeName],
      startDate: `2026-${start}`,
      endDate: `2026-${end}`,
      ...fields,
    }),
    buildOvertime: (monthDay, fields) => ({
      type: 'overtime',
      date: `2026-${monthDay}`,
      startTime: '18:30',
      endTime: '21:00',
      reason: 'Stock count',
      ...fields,
    }),
    buildClaim: async (caller, monthDay, amount, categoryName = 'meals') => ({
      type: 'claim',
      categoryId: ids[categoryName],
      date: `2026-${monthDay}`,
      amount,
      reason: 'Client\'s "site" visit',
      attachments: [await uploadPhoto(caller)],
    }),
  };
}
