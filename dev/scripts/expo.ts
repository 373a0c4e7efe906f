import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process'

/** Serves the dev entry, which finds the fake bridge on the given port. */
export function startExpo(
    args: string[],
    bridgePort: number,
    stdio: StdioOptions,
): ChildProcess {
    return spawn(
        process.execPath,
        [
            require.resolve('expo/bin/cli'),
            'start',
            'dev',
            '--dev-client',
            ...args,
        ],
        {
            stdio,
            env: {
                ...process.env,
                EXPO_PUBLIC_FAKE_BRIDGE_PORT: String(bridgePort),
            },
        },
    )
}
