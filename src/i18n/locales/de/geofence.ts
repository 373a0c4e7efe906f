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
        arrive: 'Ankommen: {{action}}',
        leave: 'Weggehen: {{action}}',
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
        arrive: 'Angekommen · {{moment}}',
        leave: 'Weggegangen · {{moment}}',
    },
    outcome: {
        applied: '{{preset}} angewendet ({{profile}})',
        switchedOff: 'Licht ausgeschaltet ({{profile}})',
        nothingToDo: 'Nichts zu tun ({{profile}})',
        noProfile: 'Kein Profil passte',
        tooSoon: 'Ignoriert: keine 2 Minuten nach dem letzten Ereignis',
        drift: 'Ignoriert: noch im WLAN zu Hause',
        missed: 'Ignoriert: vom Telefon zu spät bemerkt',
        unconfirmed:
            'Gesendet, aber von der Bridge nicht bestätigt ({{profile}})',
        unreachable: 'Bridge nicht erreichbar',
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
