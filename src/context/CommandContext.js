import { createContext, useContext } from 'react';

export const CommandContext = createContext(null);

/** Returns runCommand(command), which starts, switches or stops, and explains a refusal. */
export function useRunCommand() {
  return useContext(CommandContext);
}
