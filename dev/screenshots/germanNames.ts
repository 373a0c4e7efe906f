import type { BackupFile } from '../../src/domain/backup/fileSchema'
import type { Language } from '../../src/i18n/languages'
import type { FakeBridge } from '../fake-bridge/fakeBridge'

/** What a German owner would call the things that the store pictures show. */
const GERMAN: Partial<Record<string, string>> = {
    'Living room': 'Wohnzimmer',
    Kitchen: 'Küche',
    Bedroom: 'Schlafzimmer',
    Hallway: 'Flur',
    Office: 'Büro',
    'Children’s room': 'Kinderzimmer',
    Bathroom: 'Bad',
    'Home cinema': 'Heimkino',
    Garden: 'Garten',
    Balcony: 'Balkon',
    Bookshelf: 'Bücherregal',
    Bedside: 'Nachttisch',
    Wardrobe: 'Schrank',
    Counter: 'Theke',
    'Dining table': 'Esstisch',
    Pantry: 'Vorrat',
    Evening: 'Abend',
    'Film night': 'Filmabend',
    Relax: 'Entspannen',
    Sunrise: 'Morgenrot',
    Breakfast: 'Frühstück',
    'Wake up': 'Aufwachen',
    'Good night': 'Gute Nacht',
}

export function nameIn(language: Language, name: string): string {
    return language === 'de' ? (GERMAN[name] ?? name) : name
}

export function translateBridge(language: Language, bridge: FakeBridge): void {
    for (const type of ['lights', 'groups', 'scenes'] as const)
        for (const [id, { name }] of Object.entries<{ name: string }>(
            bridge[type](),
        ))
            bridge.call('PUT', `/${type}/${id}`, {
                name: nameIn(language, name),
            })
}

export function backupTextIn(language: Language, backup: BackupFile): string {
    return JSON.stringify(backup, (key, value: unknown) =>
        key === 'name' && typeof value === 'string'
            ? nameIn(language, value)
            : value,
    )
}
