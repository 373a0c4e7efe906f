export const geofence = {
    title: 'Geofence',
    enable: 'Kommen und Gehen',
    enableHint: 'Das Licht folgt dir beim Ankommen und Weggehen',
    noHome: 'Beginne zu Hause und zeige Evenglow, wo das ist.',
    homeSet: 'Dein Zuhause ist festgelegt',
    homeSetHint: 'Im Umkreis von {{metres}}\u00a0m giltst du als zu Hause.',
    homeIsHere: 'Dein Zuhause ist jetzt hier.',
    useCurrent: 'Standort verwenden',
    moveTitle: 'Zuhause hierher verlegen?',
    moveText:
        'Dein jetziger Standort ersetzt den gespeicherten. Hat die Bridge einen Standort für die Dämmerung, bekommt auch sie den neuen.',
    moveYes: 'Verlegen',
    sunLocationPending:
        'Die Dämmerung richtet sich nach dem alten Standort, bis die Bridge diesen erhalten hat.',
    radius: 'Radius',
    metres: '{{metres}} m',
    askTitle: 'Standort immer erlauben',
    askText:
        'Um dein Kommen und Gehen auch bei geschlossener App zu bemerken, braucht Evenglow deinen genauen Standort „immer“. Dein Telefon fragt vielleicht zweimal. Der Standort bleibt auf diesem Telefon.',
    access: {
        undecided:
            'Der Geofence ist aus, bis du den Standort erlaubst. Schalte ihn ein, um gefragt zu werden.',
        foregroundOnly:
            'Der Geofence ist aus: Der Standort ist nur bei geöffneter App erlaubt. Wähle in den Einstellungen „Immer“.',
        denied: 'Der Geofence ist aus: Der Standortzugriff ist verweigert. Wähle in den Einstellungen „Immer“.',
        approximate:
            'Der Geofence ist aus: Ein ungefährer Standort ist zu grob. Erlaube in den Einstellungen den genauen Standort.',
        switchedOff:
            'Der Geofence ist aus: Der Standort ist auf diesem Telefon ausgeschaltet.',
        unavailable:
            'Der Geofence ist aus: Das Telefon konnte ihn nicht überwachen. Prüfe die Standorteinstellungen und schalte ihn wieder ein.',
    },
    needsRemote:
        'Der Geofence reicht meist über dein WLAN hinaus. Dort erreicht nur der Fernzugriff die Bridge.',
    setUpRemote: 'Fernzugriff einrichten',
    profiles: 'Profile',
    noProfiles:
        'Ein Profil legt fest, was an welchen Tagen und zu welchen Zeiten passiert. Tippe auf +, um eines anzulegen.',
    order: 'Passen mehrere Profile, gilt das oberste.',
    moveUp: '{{name}} nach oben',
    allDay: 'Ganztägig',
    whenDark: '{{hours}}, bei Dunkelheit',
    does: {
        arrive: 'Beim Ankommen: {{action}}',
        leave: 'Beim Weggehen: {{action}}',
    },
    test: 'Ausprobieren',
    simulate: {
        arrive: 'Ankommen testen',
        leave: 'Weggehen testen',
    },
    activity: 'Letzte Ereignisse',
    noActivity:
        'Hier erscheinen deine letzten 50 Ereignisse. Sie bleiben auf diesem Telefon.',
    crossed: {
        arrive: 'Du bist {{day}} um {{time}} angekommen',
        leave: 'Du bist {{day}} um {{time}} weggegangen',
    },
    outcome: {
        applied: 'Das Profil „{{profile}}“ hat „{{preset}}“ angewendet.',
        switchedOff: 'Das Profil „{{profile}}“ hat das Licht ausgeschaltet.',
        nothingToDo:
            'Das Profil „{{profile}}“ hat das Licht gelassen, wie es war.',
        noProfile: 'Kein Profil hat gepasst, also hat sich nichts geändert.',
        tooSoon:
            'Nichts hat sich geändert, weil du keine 2 Minuten zuvor gekommen oder gegangen warst.',
        drift: 'Nichts hat sich geändert, weil das Telefon noch in deinem WLAN war.',
        missed: 'Nichts hat sich geändert, weil das Telefon es zu spät bemerkt hat.',
        unconfirmed:
            'Das Profil „{{profile}}“ hat seine Änderung gesendet, aber die Bridge hat sie nicht bestätigt.',
        unreachable: 'Die Bridge war nicht erreichbar.',
    },
    profile: {
        new: 'Neues Profil',
        edit: 'Profil ändern',
        delete: 'Profil löschen',
        when: 'Wann',
        from: 'Von',
        until: 'Bis',
        allDayHint: 'Sind beide Zeiten gleich, gilt es den ganzen Tag.',
        overnightHint: 'Es reicht über Mitternacht in den nächsten Tag.',
        afterDark: 'Nur bei Dunkelheit',
        afterDarkHint: 'Von Sonnenuntergang bis Sonnenaufgang bei dir zu Hause',
        onArrive: 'Beim Ankommen',
        onLeave: 'Beim Weggehen',
    },
}
