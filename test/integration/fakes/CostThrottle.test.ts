import { CostThrottle } from '../../../dev/fakes/electrum/CostThrottle';

describe('CostThrottle', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function scheduleRequests({ errorCount, requestCount }) {
    const throttle = new CostThrottle();
    const admissions = [];
    for (let index = 0; index < errorCount; index += 1) {
      throttle.chargeRequest('server.ping', 0, true);
    }
    for (let index = 0; index < requestCount; index += 1) {
      throttle.scheduleRequest(admission => admissions.push(admission));
    }
    return admissions;
  }

  it('admits at once below the soft limit', () => {
    expect(scheduleRequests({ errorCount: 9, requestCount: 1 })).toEqual(['admitted']);
  });

  it('times out the end of a long queue above the soft limit', () => {
    const admissions = scheduleRequests({ errorCount: 55, requestCount: 500 });

    jest.runAllTimers();

    expect(admissions[0]).toBe('admitted');
    expect(admissions).toContain('timed_out');
  });

  it('refuses above the hard limit', () => {
    expect(scheduleRequests({ errorCount: 101, requestCount: 1 })).toEqual(['over_hard_limit']);
  });
});
