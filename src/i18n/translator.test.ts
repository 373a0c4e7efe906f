import { flattenObject, mapValues } from 'es-toolkit'
import { de } from './locales/de'
import { en } from './locales/en'
import { createTranslator } from './translator'

const textsOf = (locale: object) =>
    flattenObject(locale) as Record<string, string>

it.each([
    [1, '1 Lampe'],
    [2, '2 Lampen'],
])(
    'finds the plural for %i without Intl.PluralRules, which Hermes lacks',
    (count, form) => {
        const missing = jest
            .spyOn(Intl, 'PluralRules')
            .mockImplementation(() => {
                throw new TypeError('undefined cannot be used as a constructor')
            })
        const translator = createTranslator('de')

        const text = translator.t('lights.count', { count })
        missing.mockRestore()

        expect(text).toBe(form)
    },
)

it('has the same keys in German and English', () => {
    const keysOf = (locale: object) => new Set(Object.keys(textsOf(locale)))

    expect(keysOf(de)).toEqual(keysOf(en))
})

it('has the same placeholders in German and English', () => {
    const placeholdersOf = (locale: object) =>
        mapValues(textsOf(locale), (text) => new Set(text.match(/{{[^{}]*}}/g)))

    expect(placeholdersOf(de)).toEqual(placeholdersOf(en))
})

it.each(['<b>Tom & Jo</b>', '$t(common.ok)', '{{name}}', '$& $1'])(
    'shows the name %s as it was typed',
    (name) => {
        expect(createTranslator().t('common.deleteNamed', { name })).toBe(
            `Delete ${name}`,
        )
    },
)

it('does not take a value for the placeholder that follows it', () => {
    const text = createTranslator().t('backup.errorCode.duplicate', {
        value: '{{path}}',
        path: 'id',
    })

    expect(text).toBe('The value {{path}} at id is used twice.')
})
