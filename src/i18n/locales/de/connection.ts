export const connection = {
    badge: {
        connecting: 'Verbinde',
        local: 'Lokal',
        remote: 'Extern',
        outdated: 'Veraltet',
        restarting: 'Update',
        offline: 'Offline',
    },
    badgeName: 'Verbindung: {{state}}',
    about: {
        connecting:
            'Evenglow versucht die Adresse der Bridge zu Hause und danach deinen Fernzugriff, falls eingerichtet.',
        local: 'Du bist direkt mit der Bridge in deinem Heimnetz verbunden.',
        remote: 'Du bist über das Internet und deinen Router verbunden. Zu Hause wechselt Evenglow von selbst zurück.',
        offline:
            'Die Bridge antwortet weder zu Hause noch per Fernzugriff. Verbinde dich mit deinem WLAN oder richte den Fernzugriff ein. Zeitpläne laufen auf der Bridge weiter.',
        outdated:
            'Die Bridge meldet ihre Lampen nicht. Du siehst deshalb den letzten bekannten Stand. Evenglow versucht es weiter. Bleibt es dabei, starte die Bridge neu.',
        restarting:
            'Die Bridge startet neu, um ihr Update abzuschließen. Das dauert ein paar Minuten, danach verbindet sich Evenglow von selbst.',
        revoked:
            'Die Bridge kennt dieses Telefon nicht mehr. Kopple neu: Presets und Zeitpläne bleiben erhalten.',
        newCertificate:
            'Deine Bridge zeigt ein neues Zertifikat, etwa nach einem Update. Kopple zu Hause neu: Alles bleibt erhalten.',
    },
    offline:
        'Die Bridge ist nicht erreichbar. Du siehst den letzten bekannten Stand.',
    find: 'Meine Bridge suchen',
    enterAddress: 'Adresse eingeben',
    addressHelp:
        'Deine Bridge hatte zuletzt die Adresse {{address}}. Die jetzige steht in der Geräteliste deines Routers. Du musst nicht neu koppeln.',
    notFound:
        'Deine Bridge wurde nicht gefunden. Prüfe, ob sie Strom hat und dieses Telefon in deinem WLAN ist.',
    clock: {
        fast: 'Die Uhr der Bridge geht gegenüber diesem Telefon {{span}} vor. Wecker und Termine lösen entsprechend früher aus. Die Bridge stellt ihre Uhr über das Internet.',
        slow: 'Die Uhr der Bridge geht gegenüber diesem Telefon {{span}} nach. Wecker und Termine lösen entsprechend später aus. Die Bridge stellt ihre Uhr über das Internet.',
        wrongDate:
            'Die Bridge hat ein falsches Datum. Wecker und Termine lösen deshalb vielleicht nicht pünktlich aus. Verbinde sie mit dem Internet, dann stellt sie ihre Uhr.',
    },
    reset: {
        suspected:
            'Auf der Bridge fehlen alle deine Lampen oder alle deine Räume. Wurde sie zurückgesetzt?',
        no: 'Nein',
        setUp: 'Neu einrichten',
    },
    pairAgain: 'Neu koppeln',
}

export const setup = {
    welcome: 'Willkommen bei Evenglow',
    promise: 'Deine Hue-Lampen, ohne Konto und ohne Cloud.',
    again: 'Wenn du dieselbe Bridge neu koppelst, bleibt alles erhalten.',
    bridges: 'Wähle deine Bridge',
    searching: 'Netzwerk wird durchsucht\u00a0…',
    searchAgain: 'Erneut suchen',
    noneFound:
        'Keine Bridge gefunden. Prüfe, ob dieses Telefon im selben WLAN wie die Bridge ist, oder gib unten ihre Adresse ein.',
    localNetwork: 'Evenglow braucht außerdem Zugriff auf das lokale Netzwerk.',
    manual: 'Oder gib ihre Adresse ein',
    address: 'Adresse der Bridge',
    connect: 'Verbinden',
    pressButton: 'Drücke die Link-Taste auf der Bridge',
    whichButton: 'Es ist die große runde Taste oben auf „{{name}}“.',
    secondsLeft: 'Noch {{seconds}} s',
    anotherTitle: 'Zu einer anderen Bridge wechseln?',
    anotherText:
        'Nachdem du ihre Link-Taste gedrückt hast, siehst du, was dorthin umziehen würde. Bis du das bestätigst, ändert sich nichts.',
}
