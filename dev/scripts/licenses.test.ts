import { dependencies } from '../../package.json'
import licenses from '../../src/screens/about/licenses.json'

it('the list from `npm run licenses` names exactly the dependencies', () => {
    expect(licenses.map(({ name }) => name)).toEqual(Object.keys(dependencies))
})

it('has each licence’s full text, down to its disclaimer', () => {
    expect(licenses.filter(({ text }) => !/warrant/i.test(text))).toEqual([])
})
