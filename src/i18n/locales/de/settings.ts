export const settings = {
    title: 'Einstellungen',
    bridge: 'Bridge',
    encrypted: 'verschlüsselt',
    notEncrypted: 'unverschlüsselt',
    model: '{{modelId}} · API {{apiVersion}}',
    id: 'ID {{id}}',
    lastSeen: 'Zuletzt erreicht: {{moment}}',
    space: {
        title: 'Speicher der Bridge',
        full: 'Zu {{percent}} % belegt',
        intro: 'Alle Apps teilen sich den Speicher der Bridge. Wecker und größere Presets belegen jeweils einen Teil davon.',
        unread: 'Die Zahlen erscheinen, sobald die Bridge geantwortet hat.',
        of: {
            scenes: 'Szenen',
            lightStates: 'Lampen in Szenen',
            schedules: 'Zeitpläne',
            rules: 'Regeln',
            conditions: 'Bedingungen in Regeln',
            actions: 'Aktionen in Regeln',
            sensors: 'Sensoren',
        },
        used: '{{used}} von {{total}}',
        nothingUnused:
            'Frühere Installationen von Evenglow haben nichts hinterlassen.',
        unused_one:
            'Eine frühere Installation von Evenglow hat {{count}} ungenutzten Eintrag auf der Bridge hinterlassen.',
        unused_other:
            'Frühere Installationen von Evenglow haben {{count}} ungenutzte Einträge auf der Bridge hinterlassen.',
        cleanUp: 'Aufräumen',
        removeTitle: 'Ungenutzte Einträge entfernen?',
        removeText:
            'Jeder Wecker, der noch auslösen kann, bleibt erhalten, ebenso alles von anderen Apps. Braucht Evenglow auf einem anderen Telefon eine dieser Szenen, legt es sie neu an.',
        removeYes: 'Entfernen',
    },
    pairHint: 'Diese oder eine andere Bridge',
    app: 'App',
    language: 'Sprache',
    languages: {
        system: 'Sprache des Telefons',
        en: 'English',
        de: 'Deutsch',
    },
    restore: 'Käufe wiederherstellen',
}

export const widget = {
    title: 'Widget-Tasten',
    summary: 'Auf dem Startbildschirm und am App-Symbol',
    preview: 'Vorschau des Widgets',
    buttons: 'Tasten ({{used}} von {{max}})',
    add: 'Taste hinzufügen',
    alreadyThere: 'Das Widget hat diese Taste schon.',
    appliesTo: 'Gilt für {{target}}',
    does: {
        sleepTimer: 'Startet einen Sleep-Timer',
        preset: 'Wendet das Preset an',
        allOff: 'Schaltet alle Lampen aus',
        toggle: 'Schaltet diese Lampen an oder aus',
    },
    howTo: 'Halte den Startbildschirm gedrückt und wähle Evenglow, um das Widget zu platzieren. Dieselben Tasten erscheinen, wenn du das App-Symbol gedrückt hältst.',
    setUp: 'Tasten in Evenglow wählen',
    failed: 'Von der Bridge nicht bestätigt',
}

export const about = {
    title: 'Über Evenglow',
    version: 'Version',
    licenses: 'Lizenzen',
    licensesIntro:
        'Evenglow baut auf dieser Open-Source-Software auf. Es stammt nicht von Signify, der Inhaberin der Marke Hue.',
    privacy: 'Datenschutz',
    topic: {
        data: {
            title: 'Kein Konto, kein Server',
            text: 'Deine Presets, Zeitpläne und Einstellungen liegen auf diesem Telefon und auf deiner Bridge. Der Schlüssel zur Bridge liegt im sicheren Speicher des Telefons.',
        },
        location: {
            title: 'Standort',
            text: 'Evenglow speichert den Standort deines Zuhauses und die letzten 50 Geofence-Ereignisse auf diesem Telefon. Deine Bridge erhält den Standort nur mit deiner Zustimmung, für die Dämmerung.',
        },
        microphone: {
            title: 'Mikrofon',
            text: 'Musik misst, wie laut es im Raum ist. Das Telefon nimmt dafür in eine temporäre Datei auf, die beim Stoppen gelöscht und nirgendwohin gesendet wird.',
        },
        backups: {
            title: 'Sicherungen',
            text: 'Ein Export enthält den Standort deines Zuhauses und deinen Host für den Fernzugriff, aber nie den Schlüssel zur Bridge. Du bestimmst, wohin er geht.',
        },
        crashes: {
            title: 'Absturzberichte',
            text: 'Stürzt die App ab, können der Fehler und die Versionen von App und System an Sentry gehen. Ein Bericht enthält weder Schlüssel noch Standort oder Netzwerkadressen.',
        },
    },
}
