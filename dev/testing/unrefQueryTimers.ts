import { timeoutManager } from '@tanstack/react-query';

// The query cache's garbage collection timers outlive a test and would keep Node running.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timeout => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: interval => clearInterval(interval),
});
