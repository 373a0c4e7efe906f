import { format } from 'node:util'

// A test that logs a warning or an error fails.

const logged: string[] = []

beforeEach(() => {
    for (const level of ['warn', 'error'] as const) {
        jest.spyOn(console, level).mockImplementation((...parts: unknown[]) =>
            logged.push(format(...parts)),
        )
    }
})

afterEach(() => {
    const [first] = logged.splice(0)
    if (first !== undefined)
        throw new Error(`The console was not silent:\n${first}`)
})
