import { matchesSearch } from './search'

it.each(['', ' RELAX ', 'kuche', 'küche rel', 'Ku\u0308che'])(
    'finds Relax in the Küche by "%s"',
    (search) => {
        expect(matchesSearch(search, ['Relax', 'Küche'])).toBe(true)
    },
)

it.each(['relax hall', '.*'])('does not find it by "%s"', (search) => {
    expect(matchesSearch(search, ['Relax', 'Küche'])).toBe(false)
})
