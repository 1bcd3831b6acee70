/** React Native provides `performance` but does not declare it. */
interface Performance {
  now(): number;
}

declare var performance: Performance;
