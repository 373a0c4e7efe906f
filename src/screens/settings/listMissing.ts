import type { TFunction } from 'i18next'
import type { LightIdentity } from '../../domain/lights/light'

const MAX_NAMES = 8

/** A last line for a notice that names the first few of these lights. Empty with none. */
export function listMissing(t: TFunction, lights: LightIdentity[]): string {
    if (lights.length === 0) return ''

    const names = lights.slice(0, MAX_NAMES).map(({ name }) => name)
    if (lights.length > MAX_NAMES) names.push('…')
    return `\n${t('backup.missing', { names: names.join(', ') })}`
}
