import { useServices } from '../../contexts/ServicesContext.js';

/** Returns a function that sends errors without a `code`, which are defects, to crash reports. */
export const useErrorReporter = () => {
  const services = useServices();
  return error => {
    if (!error?.code && !error?.fields) {
      services?.crashReports.recordError(error);
    }
  };
};
