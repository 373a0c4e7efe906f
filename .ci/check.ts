import { test } from 'node:test'

/** A test under Node's own runner, which reports it and sets the exit code. */
export function check(name: string, body: () => void | Promise<void>): void {
    void test(name, { timeout: 60_000 }, body)
}
