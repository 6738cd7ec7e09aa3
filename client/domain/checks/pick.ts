/** One of `choices`, each as likely as the next. `random` gives a number from 0 up to 1. */
export function pick<T>(choices: readonly T[], random: () => number): T {
  const choice = choices[Math.min(Math.floor(random() * choices.length), choices.length - 1)];
  if (choice === undefined) throw new RangeError('There is nothing to pick from.');
  return choice;
}
