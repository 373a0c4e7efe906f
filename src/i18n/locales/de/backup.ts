export const backup = {
    title: 'Sicherung',
    export: 'Exportieren',
    exportHint:
        'Sicherungsdatei teilen. Sie enthält den Standort deines Zuhauses.',
    import: 'Importieren',
    importHint: 'Daten dieses Telefons durch eine Sicherung ersetzen',
    chooseTitle: 'Sicherung wiederherstellen',
    chooseText:
        'Wähle eine von Evenglow exportierte Datei. Du siehst ihren Inhalt, bevor sich etwas ändert.',
    choose: 'Datei wählen',
    refused: '{{reason}} Es wurde nichts geändert.',
    unreadable: 'Die Datei ließ sich nicht als Text lesen.',
    errorCode: {
        tooLarge: 'Die Datei ist mit über 5 MB zu groß für eine Sicherung.',
        tooMany:
            'Die Datei hat bei {{path}} mehr als {{value}} Einträge. Mehr importiert Evenglow nicht.',
        tooDeep: 'Die Datei ist viel tiefer verschachtelt als jede Sicherung.',
        notJson:
            'Die Datei ist beschädigt oder keine Sicherung: Sie ist kein gültiges JSON in UTF-8.',
        otherApp: 'Die Datei ist keine Evenglow-Sicherung.',
        unknownVersion:
            'Die Datei hat Version {{value}}, die dieses Evenglow nicht kennt.',
        missing: 'Bei {{path}} fehlt ein Wert.',
        wrongType: 'Der Wert {{value}} bei {{path}} hat den falschen Typ.',
        wrongForm:
            'Der Wert {{value}} bei {{path}} hat nicht die erwartete Form.',
        outOfRange:
            'Der Wert {{value}} bei {{path}} liegt außerhalb des erlaubten Bereichs.',
        unknownValue: 'Den Wert {{value}} bei {{path}} kennt Evenglow nicht.',
        nameTooLong: 'Der Name {{value}} bei {{path}} hat mehr als 32 Zeichen.',
        duplicate: 'Der Wert {{value}} bei {{path}} kommt doppelt vor.',
    },
    exportedAt: 'Exportiert: {{moment}}',
    part: {
        presets: 'Presets',
        alarms: 'Wecker',
        events: 'Termine',
        profiles: 'Geofence-Profile',
        home: 'Standort des Zuhauses',
        buttons: 'Widget-Tasten',
    },
    replaces: 'In der Datei: {{incoming}} · bisher:\u00a0{{current}}',
    set: 'festgelegt',
    none: 'keiner',
    newGroups: '{{number}} auf der Bridge anzulegen, keine wird gelöscht',
    dropped_one:
        '{{count}} Verweis auf eine Lampe, die dieser Bridge fehlt, entfällt. Zeitpläne und Profile, denen keine Lampe bleibt, werden ausgeschaltet.',
    dropped_other:
        '{{count}} Verweise auf Lampen, die dieser Bridge fehlen, entfallen. Zeitpläne und Profile, denen keine Lampe bleibt, werden ausgeschaltet.',
    missing: 'Nicht gefunden: {{names}}',
    dangling_one:
        '{{count}} Verweis auf ein Preset oder eine Gruppe außerhalb der Datei entfällt.',
    dangling_other:
        '{{count}} Verweise auf Presets oder Gruppen außerhalb der Datei entfallen.',
    confirm: 'Meine Daten ersetzen',
    writing:
        'Zeitpläne werden auf die Bridge geschrieben: {{written}} von {{total}}',
    doneTitle: 'Sicherung importiert',
    doneText: 'Deine Presets, Zeitpläne und Profile sind wieder da.',
    move: {
        waiting:
            'Deine Presets und Zeitpläne ziehen um, sobald diese Bridge alle ihre Lampen hat. Bis dahin laufen sie nicht.',
        finish: 'Ohne sie umziehen',
        title: 'Ohne die fehlenden Lampen umziehen?',
    },
}
