export const schedules = {
    title: 'Zeitpläne',
    date: 'Datum',
    time: 'Uhrzeit',
    name: 'Name (optional)',
    lightsOff: 'Licht aus',
    place: '{{rooms}} · {{lights}}',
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
    homeTime: 'Zeit zu Hause ({{city}})',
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
            'Wähle eine Vorlage. Den Rest erledigt die Bridge, auch wenn dein Telefon aus ist.',
        onlyWhenDark: 'Nur bei Dunkelheit',
    },
    dates: {
        weekdays: 'Wochentage',
        dates: 'Kalendertage',
        count_one: '{{count}} Tag: {{dates}}',
        count_other: '{{count}} Tage: {{dates}}',
        chosen: '{{date}} ist gewählt',
        others: 'Ein Punkt zeigt die Tage deiner anderen Wecker.',
        noneLeft:
            'Er löst an keinem Tag mehr aus. Tippe, um weitere zu wählen.',
        coveredUntil:
            'Die Bridge hat Platz für die Tage bis {{date}} – öffne Evenglow vorher, dann kommen die nächsten dazu.',
    },
    start: {
        wakeUp: { name: 'Aufwachen', detail: 'Ein Sonnenaufgang an Werktagen' },
        goToSleep: {
            name: 'Einschlafen',
            detail: 'Ein sanfter Übergang zur Nacht',
        },
        outdoor: { name: 'Außenlicht', detail: 'Zur Dämmerung an, nachts aus' },
        blank: { name: 'Ohne Vorlage', detail: 'Alles selbst einstellen' },
    },
    fade: {
        in: 'Aufhellen',
        out: 'Abdunkeln',
        none: 'Sofort',
        even: 'Gleichmäßig',
        sunrise: 'Morgenrot',
        ends: 'Der Übergang beginnt früher und endet zur eingestellten Zeit.',
        starts: 'Der Übergang beginnt, wenn der Wecker auslöst.',
        preview: '{{seconds}} s Vorschau',
        stopPreview: 'Vorschau beenden',
        stop: 'Stoppen',
    },
    end: {
        label: 'Danach aus',
        after: 'Aus nach',
        at: 'Aus um',
        kind: {
            none: 'Nein, anlassen',
            after: 'Nach einer Weile',
            time: 'Zu einer Uhrzeit',
            dawn: 'Zur Morgendämmerung',
            dusk: 'Zur Abenddämmerung',
        },
    },
    range: {
        time: '{{start}} bis {{time}}',
        after: '{{start}} für {{span}}',
        dawn: '{{start}} bis es hell wird',
        dusk: '{{start}} bis es dunkel wird',
    },
    day: {
        today: 'heute',
        tomorrow: 'morgen',
        yesterday: 'gestern',
        other: 'am {{date}}',
    },
    next: {
        preset: {
            atOnce: 'Geht {{day}} um {{time}} an, in {{span}}',
            fade: 'Wird {{day}} von {{from}} bis {{to}} hell',
            fading: 'Wird bis {{time}} hell',
        },
        off: {
            atOnce: 'Geht {{day}} um {{time}} aus, in {{span}}',
            fade: 'Wird {{day}} von {{from}} bis {{to}} dunkel',
            fading: 'Wird bis {{time}} dunkel',
        },
    },
    exception: {
        skip: 'Einmal auslassen',
        move: 'Nur das nächste Mal ändern',
        pause: 'Bis zu einem Datum pausieren',
        resumeOn: 'Fortsetzen am',
        skipped: 'Fällt {{day}} aus',
        moved: 'Ist {{day}} auf {{time}} verschoben',
        paused: 'Pausiert und läuft {{day}} weiter',
        away: 'Pausiert, solange du weg bist: von {{from}} bis {{to}}',
        undo: 'Rückgängig',
        resume: 'Fortsetzen',
    },
    limit: {
        exceptions:
            'Der Wecker löst wie gewohnt aus, ohne Auslassen, Verschieben oder Pause.',
        end: 'Die Lampen gehen nicht von selbst wieder aus.',
        darkness: 'Der Wecker löst aus, ob es dunkel ist oder nicht.',
        fade: 'Die Lampen schalten zur eingestellten Zeit, ohne Übergang.',
        sunrise: 'Der Übergang ist gleichmäßig, ohne Morgenrot.',
        amber: 'Dieser Sonnenaufgang geht von Tiefrot direkt in sein Licht über, ohne Orange.',
        litLights: 'Auch Lampen, die schon an sind, beginnen ganz dunkel.',
        stop: 'Ein begonnenes Abdunkeln lässt sich nicht stoppen.',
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
        past_one: '{{count}} vergangener Termin',
        past_other: '{{count}} vergangene Termine',
        clear: 'Leeren',
        emptyTitle: 'Noch keine Termine',
        emptyText:
            'Tippe auf +, um das Licht einmalig zu einem Zeitpunkt deiner Wahl zu ändern.',
    },
    sleep: {
        titleFor: 'Sleep-Timer für {{name}}',
        title: 'Sleep-Timer',
        add: 'Sleep-Timer hinzufügen',
        heading: { off: 'Ausschalten in', fade: 'Sanft abdunkeln in' },
        choice: {
            off: 'Aus in {{minutes}} Minuten',
            fade: 'Abdunkeln in {{minutes}} Minuten',
        },
        button: {
            off: '{{name}} in {{minutes}} Min. aus',
            fade: '{{name}} in {{minutes}} Min. sanft aus',
        },
        left: 'Geht in {{time}} aus',
        extend: '+{{minutes}} Min.',
        notSet: 'Der Sleep-Timer ist vielleicht nicht gestellt. {{reason}}',
        notCancelled: 'Der Sleep-Timer läuft vielleicht noch. {{reason}}',
    },
    status: {
        notSoon:
            'Löst wegen der Dämmerungszeiten in den nächsten zwei Wochen nicht aus.',
        waiting: 'Läuft, sobald eine der Lampen auf der Bridge ist.',
        sunUnknown: 'Der Wecker läuft auf der Bridge und folgt der Sonne.',
        saving: 'Wird auf die Bridge geschrieben\u00a0…',
        deleting: 'Wird von der Bridge entfernt\u00a0…',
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
            none: 'Dieser Zeitplan ist fehlgeschlagen. {{reason}}',
            oldTime:
                'Die Änderung ist fehlgeschlagen. Der Zeitplan löst weiter zur alten Zeit aus. {{reason}}',
            newTime:
                'Das Speichern ist fehlgeschlagen, aber der Zeitplan löst vielleicht zur gezeigten Zeit aus. {{reason}}',
            eitherTime:
                'Die Änderung ist fehlgeschlagen. Der Zeitplan löst zur alten Zeit, zur neuen oder zu beiden aus. {{reason}}',
        },
        unconfirmed: {
            newTime:
                'Der Zeitplan ist nicht bestätigt, löst aber vielleicht zur gezeigten Zeit aus. {{reason}}',
            eitherTime:
                'Der Zeitplan ist nicht bestätigt, löst also zur alten Zeit, zur neuen oder zu beiden aus. {{reason}}',
        },
        offFailed:
            'Der Zeitplan wurde nicht ausgeschaltet und löst vielleicht noch aus. {{reason}}',
        deleteFailed:
            'Der Zeitplan wurde nicht gelöscht und löst vielleicht noch aus. {{reason}}',
    },
    sun: {
        delay: 'Verzögerung',
        dawn: {
            at: 'Die Morgendämmerung ist bei Sonnenaufgang.',
            before: 'Die Morgendämmerung ist {{span}} vor Sonnenaufgang.',
            after: 'Die Morgendämmerung ist {{span}} nach Sonnenaufgang.',
        },
        dusk: {
            at: 'Die Abenddämmerung ist bei Sonnenuntergang.',
            before: 'Die Abenddämmerung ist {{span}} vor Sonnenuntergang.',
            after: 'Die Abenddämmerung ist {{span}} nach Sonnenuntergang.',
        },
        today: 'Heute ist das etwa um {{time}}.',
        polar: 'Bei dir zu Hause geht die Sonne heute weder auf noch unter.',
        tooOld: 'Diese Bridge ist zu alt, um der Dämmerung zu folgen.',
        question:
            'Darf die Bridge dafür den Standort deines Zuhauses speichern? Er gilt dann für alle Apps, die sie nutzen.',
        noTime: 'Um dir die Uhrzeit zu zeigen, muss Evenglow wissen, wo dein Zuhause ist.',
        give: 'Standort senden',
        giveText:
            'Die Bridge speichert den Standort deines Zuhauses und berechnet daraus Sonnenaufgang und Sonnenuntergang, für alle Apps.',
    },
    foreign: {
        title: 'Von anderen angelegt',
        otherPhone: 'Anderes Evenglow',
        timer: 'Timer',
        around: 'Gegen {{time}}',
        otherPattern: 'Wiederholte oder zufällige Zeit',
        deleteText:
            'Eine andere App oder ein anderes Telefon hat diesen Zeitplan angelegt und braucht ihn vielleicht. Das lässt sich nicht rückgängig machen.',
        unseen: 'Neuere Automatisierungen der offiziellen App sind von hier aus nicht sichtbar.',
    },
}
