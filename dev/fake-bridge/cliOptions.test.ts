import { readCliOptions } from './cliOptions'
import { largeHome } from './homes'

it('arguments become the options to start with', () => {
    const args = '--port 9000 --lights 3 --zone none --generation httpOnly'
    expect(readCliOptions(args.split(' '))).toEqual({
        port: 9000,
        home: largeHome(3),
        timeZone: 'none',
        generation: 'httpOnly',
    })
})

it.each([
    ['--port eighty', '--port must be a number'],
    ['--port 70000', '--port must be less than'],
    ['--generation pro', '--generation must be one of'],
    ['--home a.json --lights 3', 'not both'],
    ['--home missing.json', 'missing.json'],
    ['--colour red', '--colour'],
])('%s is refused with "%s"', (args, message) => {
    expect(() => readCliOptions(args.split(' '))).toThrow(message)
})
