import {expect} from 'vitest';
import {toInstant} from '../../attendance/test/helpers.js';
import {listWarningCodes, useRequestTeam} from './fixtures.js';

export function useWarningTeam() {
  const {backend, team} = useRequestTeam();
  const setTime = time => backend.clock.set(toInstant(time));
  return {
    backend,
    team,
    setTime,

    /** Sends each `<kind> MM-DD HH:mm` of `punches` as `staff`, at its time. */
    async sendPunches(...punches) {
      for (const punch of punches) {
        const [, kind, time] = punch.match(/(\w+) (.+)/);
        setTime(time);
        await team.staff.post('/attendance', {
          kind,
          deviceTime: toInstant(time),
        });
      }
    },

    /** Asserts the warning `codes` of a pending request in the queue, in its owner's list and in its detail. */
    async expectWarnings({id}, codes) {
      const findRow = async (client, url) =>
        (await client.get(url)).items.find(item => item.id === id);
      const views = [
        await findRow(team.supervisor, '/approvals'),
        await findRow(team.staff, '/requests'),
        await team.supervisor.get(`/requests/${id}`),
      ];
      expect(views.map(listWarningCodes)).toEqual([codes, codes, codes]);
    },
  };
}
