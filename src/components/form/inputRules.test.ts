import { bridgeNameRule, nameRule } from './inputRules'

it('refuses a % in a name that the bridge would store without it', () => {
    expect(() => bridgeNameRule.validateSync('Desk 50%')).toThrow(
        'nameHasPercent',
    )
})

it('allows a % in a name that stays on the phone', () => {
    expect(nameRule.validateSync('Evening 50%')).toBe('Evening 50%')
})
