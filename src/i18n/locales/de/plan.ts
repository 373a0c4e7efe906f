export const plan = {
    strip: 'Der Plan für heute',
    open: 'Plan für heute',
    previousDay: 'Voriger Tag',
    nextDay: 'Nächster Tag',
    dragHint:
        'Streiche über den Tag, um zu sehen, wie jeder Raum leuchten wird.',
    plannedAt: 'So ist es für {{time}} geplant',
    notPlanned: 'Nicht geplant',
    otherLights: 'Alle anderen Lampen',
    emptyTitle: 'Nichts geplant',
    emptyText:
        'Wecker, Timer und Termine erscheinen hier, sobald du sie unter „Zeitpläne“ anlegst.',
    unplanned_one:
        '{{count}} Zeitplan fehlt hier, weil er nicht wie eingestellt auf der Bridge liegt.',
    unplanned_other:
        '{{count}} Zeitpläne fehlen hier, weil sie nicht wie eingestellt auf der Bridge liegen.',
    entries: 'Was das Licht tut',
    untimed: 'Ohne feste Uhrzeit',
    about: 'etwa {{time}}',
    skip: 'Auslassen',
    skipNamed: '{{name}} auslassen',
    undoNamed: '{{name}} doch nicht auslassen',
    skipped: '„{{name}}“ um {{time}} fällt aus',
    switchOff: 'Ausschalten',
    switchOffNamed: '{{name}} ausschalten',
    switchedOff:
        'Die Automatisierung „{{name}}“ ist aus, bis du sie unter „Zeitpläne“ einschaltest',
    by: {
        otherApp: 'Aus einer anderen App',
        officialApp: 'Aus der offiziellen App',
        otherPhone: 'Von einem anderen Telefon',
    },
    entry: {
        on_one: '{{names}} geht um {{from}} an',
        on_other: '{{names}} gehen um {{from}} an',
        onThenOff_one: '{{names}} ist von {{from}} bis {{end}} an',
        onThenOff_other: '{{names}} sind von {{from}} bis {{end}} an',
        fadeIn_one: '{{names}} wird von {{from}} bis {{to}} hell',
        fadeIn_other: '{{names}} werden von {{from}} bis {{to}} hell',
        fadeInThenOff_one:
            '{{names}} wird von {{from}} bis {{to}} hell und geht um {{end}} aus',
        fadeInThenOff_other:
            '{{names}} werden von {{from}} bis {{to}} hell und gehen um {{end}} aus',
        off_one: '{{names}} geht um {{end}} aus',
        off_other: '{{names}} gehen um {{end}} aus',
        fadeOut_one: '{{names}} wird von {{from}} bis {{to}} dunkel',
        fadeOut_other: '{{names}} werden von {{from}} bis {{to}} dunkel',
        change_one: '{{names}} ändert sich um {{from}}',
        change_other: '{{names}} ändern sich um {{from}}',
        unknown: 'Um {{from}} läuft ein Zeitplan, der das Licht ändern kann',
    },
    clash: {
        count_one: '{{count}} Konflikt in den nächsten Tagen',
        count_other: '{{count}} Konflikte in den nächsten Tagen',
        elsewhere: 'Es gibt {{day}} einen Konflikt.',
        show: 'Anzeigen',
        fight: '„{{name}}“ und „{{other}}“ widersprechen sich um {{time}}. Das betrifft {{lights}}.',
        onAfterOff:
            '„{{name}}“ schaltet {{lights}} um {{time}} ein, wenn „{{other}}“ schon vorbei ist. Nichts schaltet das Licht wieder aus.',
        skippedHour:
            '„{{name}}“ löst nicht aus, weil die Zeitumstellung den Beginn überspringt.',
        theirs: 'Ändere einen der beiden Zeitpläne in der App, aus der er stammt.',
        fix: {
            leaveOut: 'Evenglow kann {{lights}} aus „{{name}}“ herausnehmen.',
            endAt: 'Evenglow kann den Wecker um {{time}} enden lassen. Dämmert es später, bleibt das Licht aus.',
            endAfter: 'Evenglow kann den Wecker nach {{span}} enden lassen.',
            move: 'Evenglow kann den Wecker an diesem Tag auf {{time}} verschieben.',
            skip: 'Evenglow kann „{{name}}“ dieses Mal auslassen.',
        },
        apply: 'Beheben',
    },
    history: {
        title: 'Die letzten zwei Tage',
        empty: 'Es ist nichts bekannt, was das Licht geändert hat.',
        ran: '„{{name}}“ hat ausgelöst',
        switchedOn: '„{{name}}“ hat Licht eingeschaltet',
        switchedOff: '„{{name}}“ hat Licht ausgeschaltet',
        missed: '„{{name}}“ hat nicht ausgelöst',
        due: '„{{name}}“ war fällig',
        sensor: '{{name}} hat das Licht geändert',
        earlier: 'Frühere zeigen',
        aboutDue:
            '„War fällig“ heißt: Es war geplant, aber die Bridge hat nicht festgehalten, ob es ausgelöst hat.',
    },
}

export const away = {
    title: 'Abwesenheit',
    intro: 'Deine Räume gehen bei Dunkelheit an und zur Schlafenszeit aus, jeden Tag ein wenig anders. Das erledigt die Bridge, auch wenn dein Telefon aus ist.',
    from: 'Von',
    until: 'Bis',
    bedtime: 'Übliche Schlafenszeit',
    rooms: 'Räume, die bewohnt wirken',
    leftAlone:
        'Steckdosen bleiben, wie sie sind, ebenso Lampen, die du von „Alles aus“ ausnimmst.',
    alarms: 'Wecker, die pausieren',
    resume: 'Sie pausieren auch am ersten und am letzten Tag und laufen {{day}} weiter.',
    tooLight:
        'An manchen dieser Tage wird es für diese Schlafenszeit zu spät dunkel. Die Räume bleiben dann aus.',
    tooOld: 'Die Software dieser Bridge ist dafür zu alt. Aktualisiere sie mit der offiziellen App.',
    back: 'Bin zurück',
    callOff: 'Absagen',
    ended: 'Die Abwesenheit ist beendet. Das Licht bleibt, wie es ist.',
    next: 'In etwa {{span}} geht für die Abwesenheit das erste Licht an',
    status: {
        ahead: 'Die Abwesenheit beginnt {{day}} und bleibt bis {{until}} aktiv.',
        on: 'Die Abwesenheit ist bis {{until}} aktiv.',
        saving: 'Die Abwesenheit wird auf die Bridge geschrieben. Lass Evenglow kurz geöffnet.',
        failed: 'Die Abwesenheit liegt vielleicht nicht wie eingestellt auf der Bridge. {{reason}}',
        notEnded: 'Die Abwesenheit ist vielleicht noch aktiv. {{reason}}',
        conflict:
            'Jemand hat die Abwesenheit auf der Bridge geändert. Sie tut vielleicht nicht, was du eingestellt hast.',
        alarmsNotPaused:
            'Die Abwesenheit dauert bis {{until}}, aber diese Wecker pausieren vielleicht nicht: {{names}}.',
    },
}
