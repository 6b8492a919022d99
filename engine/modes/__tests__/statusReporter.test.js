import { createStatusReporter } from '../statusReporter';

let onStatus;
let reporter;

beforeEach(() => {
  jest.useFakeTimers();
  onStatus = jest.fn();
  reporter = createStatusReporter(onStatus);
  reporter.reportStatus({ rateHz: 1 });
});

describe('createStatusReporter', () => {
  it('reports the first status at once', () => {
    expect(onStatus.mock.calls).toEqual([[{ rateHz: 1 }]]);
  });

  it('reports only the newest status of each second', () => {
    reporter.reportStatus({ rateHz: 2 });
    reporter.reportStatus({ rateHz: 3 });

    jest.advanceTimersByTime(1000);

    expect(onStatus.mock.calls).toEqual([[{ rateHz: 1 }], [{ rateHz: 3 }]]);
  });

  it('does not repeat an unchanged status', () => {
    jest.advanceTimersByTime(1000);

    reporter.reportStatus({ rateHz: 1 });

    expect(onStatus).toHaveBeenCalledTimes(1);
  });

  it('drops a pending status when it stops', () => {
    reporter.reportStatus({ rateHz: 2 });

    reporter.stop();
    jest.advanceTimersByTime(1000);

    expect(onStatus).toHaveBeenCalledTimes(1);
  });
});
