export interface ConsoleLogin {
  email: string;
  password: string;
  name: string;
  /** The one community that the editor may edit, or null for an administrator. */
  communityId: string | null;
}

/** The console's accounts in the development database and in the end-to-end tests. */
export const CONSOLE_LOGINS = {
  administrator: {
    email: 'admin@example.org',
    password: 'sample administrator',
    name: 'Miriam Steinberg',
    communityId: null,
  },
  monseyEditor: {
    email: 'monsey@example.org',
    password: 'sample editor',
    name: 'Baruch Lieberman',
    communityId: 'monsey',
  },
} satisfies Record<string, ConsoleLogin>;

/** Returns the `kehila` arguments that create `login`. The password goes to standard input. */
export function buildEditorAddArguments({ email, name, communityId }: ConsoleLogin): string[] {
  const access = communityId === null ? ['--admin'] : ['--community', communityId];
  return ['editor', 'add', '--email', email, '--name', name, ...access];
}
