import { range } from 'es-toolkit'
import { waxPath } from './waxShape'

it('the wax is a drawable path throughout its cycle', () => {
    const paths = range(200).map((step) => waxPath(358, step / 200))

    expect(paths.filter((path) => !/^M[\d .MQZ-]+Z$/.test(path))).toEqual([])
})

it('a cycle ends where it began, so the loop has no jump', () => {
    expect(waxPath(358, 1.25)).toBe(waxPath(358, 0.25))
})
