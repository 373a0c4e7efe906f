export const schedules = {
    title: 'Zeitpläne',
    date: 'Datum',
    time: 'Uhrzeit',
    action: 'Was passiert',
    deleteText: 'Der Zeitplan wird auch von der Bridge entfernt.',
    failed_one: '{{count}} Zeitplan ließ sich nicht auf die Bridge schreiben.',
    failed_other:
        '{{count}} Zeitpläne ließen sich nicht auf die Bridge schreiben.',
    unconfirmed_one: 'Die Bridge hat {{count}} Zeitplan nicht bestätigt.',
    unconfirmed_other: 'Die Bridge hat {{count}} Zeitpläne nicht bestätigt.',
    tooOld: 'Die Software dieser Bridge ist zu alt für Wecker, Timer und Termine. Aktualisiere sie mit der offiziellen App.',
    putBack: 'Wiederherstellen',
    noZone: 'Die Bridge hat keine Zeitzone und kann deshalb keine Zeitpläne ausführen.',
    useZone: '{{zone}} verwenden',
    bridgeTime: 'Zeit der Bridge ({{city}})',
    trigger: {
        time: 'Uhrzeit',
        dawn: 'Morgens',
        dusk: 'Abends',
    },
    alarm: {
        tab: 'Wecker',
        name: 'Wecker {{time}}',
        new: 'Neuer Wecker',
        edit: 'Wecker ändern',
        delete: 'Wecker löschen',
        emptyTitle: 'Noch keine Wecker',
        emptyText:
            'Tippe auf +, um mit Licht aufzuwachen oder es abends auszuschalten. Das erledigt die Bridge, auch wenn dein Telefon aus ist.',
        fadeIn: 'Einblenden',
        fadeOut: 'Ausblenden',
        fadeEnds: 'Der Übergang beginnt früher und endet zur Weckzeit.',
        fadeStarts: 'Der Übergang beginnt, wenn der Wecker auslöst.',
        first: 'Zum ersten Mal: {{moment}}',
        fadeBegun:
            'Der nächste Übergang hätte schon begonnen. Zum ersten Mal: {{moment}}',
    },
    timer: {
        tab: 'Timer',
        name: 'Timer {{time}}',
        new: 'Neuer Timer',
        edit: 'Timer ändern',
        delete: 'Timer löschen',
        emptyTitle: 'Noch keine Timer',
        emptyText:
            'Tippe auf +, um das Licht nach einer Weile zu ändern oder auszuschalten, etwa in 30 Minuten.',
        hours: 'Stunden',
        minutes: 'Minuten',
        startsOnSave: 'Der Timer startet beim Speichern.',
    },
    event: {
        tab: 'Termine',
        name: 'Termin {{time}}',
        new: 'Neuer Termin',
        edit: 'Termin ändern',
        delete: 'Termin löschen',
        emptyTitle: 'Noch keine Termine',
        emptyText:
            'Tippe auf +, um das Licht einmalig zu einem Zeitpunkt deiner Wahl zu ändern.',
    },
    sleep: {
        titleFor: 'Sleep-Timer für {{name}}',
        title: 'Sleep-Timer',
        add: 'Sleep-Timer hinzufügen',
        heading: { off: 'Ausschalten in', fade: 'Sanft ausblenden in' },
        choice: {
            off: 'Aus in {{minutes}} Minuten',
            fade: 'Ausblenden in {{minutes}} Minuten',
        },
        button: {
            off: '{{name}} in {{minutes}} Min. aus',
            fade: '{{name}} in {{minutes}} Min. sanft aus',
        },
        left: 'Geht in {{time}} aus',
        extend: '+{{minutes}} Min.',
        notSet: 'Der Sleep-Timer ist vielleicht nicht gestellt: {{reason}}',
        notCancelled: 'Der Sleep-Timer läuft vielleicht noch: {{reason}}',
    },
    status: {
        in: 'in {{span}}',
        ends: 'Endet: {{moment}}',
        fade: '{{minutes}} Min. Übergang',
        sunUnknown: 'Auf der Bridge. Die Zeit folgt der Sonne.',
        saving: 'Wird auf die Bridge geschrieben …',
        deleting: 'Wird von der Bridge entfernt …',
        off: 'Aus',
        cancelled: 'Abgebrochen',
        done: 'Erledigt',
        fired: 'Ausgelöst',
        missed: 'Nicht ausgelöst',
        missing:
            'Jemand hat das von der Bridge entfernt. Es wird nicht ausgelöst.',
        changed:
            'Jemand hat das auf der Bridge geändert. Es tut vielleicht nicht, was du eingestellt hast.',
        past: 'Vorbei',
        otherPhone:
            'Ein anderes Telefon oder eine frühere Installation hat das zuletzt gespeichert. Die Bridge folgt dieser Fassung.',
        failed: {
            none: 'Fehlgeschlagen: {{reason}}',
            oldTime:
                'Fehlgeschlagen, löst also weiter zur alten Zeit aus: {{reason}}',
            newTime:
                'Fehlgeschlagen, löst aber vielleicht zur gezeigten Zeit aus: {{reason}}',
            eitherTime:
                'Fehlgeschlagen, löst also zur alten Zeit, zur neuen oder zu beiden aus: {{reason}}',
        },
        unconfirmed: {
            newTime:
                'Nicht bestätigt, löst aber vielleicht zur gezeigten Zeit aus: {{reason}}',
            eitherTime:
                'Nicht bestätigt, löst also zur alten Zeit, zur neuen oder zu beiden aus: {{reason}}',
        },
        offFailed: 'Nicht ausgeschaltet, löst vielleicht noch aus: {{reason}}',
        deleteFailed: 'Nicht gelöscht, löst vielleicht noch aus: {{reason}}',
    },
    sun: {
        delay: 'Verzögerung',
        today: {
            dawn: 'Morgendämmerung heute: etwa {{time}}',
            dusk: 'Abenddämmerung heute: etwa {{time}}',
        },
        polar: 'Bei dir zu Hause geht die Sonne heute weder auf noch unter.',
        tooOld: 'Diese Bridge ist zu alt, um der Dämmerung zu folgen.',
        noHome: 'Um die Dämmerung zu berechnen, muss Evenglow wissen, wo dein Zuhause ist.',
        noTime: 'Die Bridge kennt die Dämmerung. Um dir die Uhrzeit zu zeigen, muss Evenglow wissen, wo dein Zuhause ist.',
        give: 'Der Bridge mitteilen',
        giveTitle: 'Standort an die Bridge senden?',
        giveText:
            'Die Bridge speichert den Standort deines Zuhauses und berechnet daraus Sonnenaufgang und Sonnenuntergang, für alle Apps.',
        giveYes: 'Standort senden',
    },
    foreign: {
        title: 'Von anderen angelegt',
        otherPhone: 'Anderes Evenglow',
        timer: 'Timer',
        otherPattern: 'Wiederholte oder zufällige Zeit',
        deleteText:
            'Eine andere App oder ein anderes Telefon hat diesen Zeitplan angelegt und braucht ihn vielleicht. Das lässt sich nicht rückgängig machen.',
        unseen: 'Neuere Automatisierungen der offiziellen App sind von hier aus nicht sichtbar.',
    },
}
