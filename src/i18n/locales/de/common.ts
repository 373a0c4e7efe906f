export const common = {
    appName: 'Evenglow',
    ok: 'OK',
    cancel: 'Abbrechen',
    close: 'Schließen',
    continue: 'Weiter',
    done: 'Fertig',
    back: 'Zurück',
    save: 'Speichern',
    edit: 'Bearbeiten',
    rename: 'Umbenennen',
    delete: 'Löschen',
    deleteNamed: '{{name}} löschen',
    deleteTitle: '„{{name}}“ löschen?',
    noUndo: 'Das lässt sich nicht rückgängig machen.',
    remove: 'Entfernen',
    removeNamed: '{{name}} entfernen',
    takeBack: 'Wieder übernehmen',
    retry: 'Erneut versuchen',
    name: 'Name',
    choose: 'Auswählen\u00a0…',
    loading: 'Wird geladen',
    moreFor: 'Mehr zu {{name}}',
    openSettings: 'Einstellungen öffnen',
    batterySaver:
        'Im Energiesparmodus erreichen Widget und Geofence die Bridge nicht. Stelle in den App-Einstellungen von Evenglow die Akkunutzung auf „Uneingeschränkt“.',
    checkFields: 'Nicht gespeichert. Prüfe die markierten Felder.',
    stillSaving: 'Es wird noch gespeichert. Danach schließt sich diese Seite.',
    discard: 'Verwerfen',
    discardTitle: 'Änderungen verwerfen?',
    discardText: 'Deine Änderungen sind noch nicht gespeichert.',
    goneTitle: 'Nicht mehr vorhanden',
    goneText:
        'Es wurde von der Bridge entfernt. Geh zurück, um den aktuellen Stand zu sehen.',
}

export const time = {
    today: 'Heute',
    tomorrow: 'Morgen',
    yesterday: 'Gestern',
    everyDay: 'Täglich',
    dusk: 'Abenddämmerung',
    dawn: 'Morgendämmerung',
    // A no-break space keeps each number on one line with its unit.
    seconds: '{{seconds}}\u00a0s',
    minutes: '{{minutes}}\u00a0Min.',
    hours: '{{hours}}\u00a0Std.',
    hoursMinutes: '{{hours}}\u00a0Std. {{minutes}}\u00a0Min.',
    days: '{{days}}\u00a0Tagen',
}

export const shell = {
    menu: 'Menü öffnen',
    closeMenu: 'Menü schließen',
    loadTitle: 'Deine Daten sind nicht geladen',
    load: {
        slow: 'Das Lesen dauert länger als üblich. Es wurde nichts verändert.',
        unreadable:
            'Der Speicher des Telefons ließ sich nicht lesen. Es wurde nichts verändert.',
        damaged:
            'Die gespeicherten Daten sind beschädigt. Sie wurden nicht verändert.',
        newer: 'Sie stammen von einer neueren Version. Aktualisiere Evenglow, um sie zu öffnen.',
    },
    afresh: 'Neu anfangen',
    afreshTitle: 'Ohne Daten anfangen?',
    afreshText:
        'Du koppelst die Bridge neu und kannst dann eine Sicherung importieren. Die beschädigten Daten bleiben auf diesem Telefon aufbewahrt.',
    afreshYes: 'Ohne Daten anfangen',
    crashTitle: 'Etwas ist schiefgelaufen',
    crashText:
        'Deine Daten sind sicher, und deine Zeitpläne laufen auf der Bridge weiter.',
    restart: 'Neu starten',
}
