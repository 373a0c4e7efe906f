export const errorCode = {
    offline: 'Die Bridge ist nicht erreichbar.',
    noAnswer: 'Die Bridge hat nicht geantwortet.',
    tooLate: 'Die Bridge war nicht rechtzeitig erreichbar.',
    unconfirmed: 'Gesendet, aber von der Bridge nicht bestätigt.',
    notPaired: 'Die Bridge muss neu gekoppelt werden.',
    linkButton: 'Link-Taste nicht gedrückt, versuche es erneut',
    notABridge: 'Das Gerät unter dieser Adresse ist keine Hue Bridge.',
    notEncrypted:
        'Diese Bridge wurde verschlüsselt gekoppelt, antwortet jetzt aber nur unverschlüsselt. Starte sie neu und suche erneut.',
    busy: 'Die Bridge ist ausgelastet. Versuche es gleich noch einmal.',
    refused: 'Die Bridge hat die Änderung abgelehnt.',
    badReply: 'Die Antwort der Bridge war nicht lesbar.',
    missing: 'Das gibt es nicht mehr.',
    lightOff: 'Die Lampe wurde ausgeschaltet.',
    lightInRoom: 'Eine der Lampen gehört schon zu einem anderen Raum.',
    lastLight:
        'Eine Gruppe braucht mindestens eine Lampe. Du kannst stattdessen die Gruppe löschen.',
    fixedGroup: 'Die Lampen dieser Gruppe lassen sich hier nicht ändern.',
    sceneLocked:
        'Ein Zeitplan oder Schalter einer anderen App nutzt diese Szene.',
    sceneUnreadable:
        'Diese Szene ist zu alt, um sie auszulesen. Wende sie an und speichere dann ein neues Preset.',
    noTimeZone: 'Die Bridge hat keine Zeitzone.',
    unknownTimeZone:
        'Die Bridge kennt diese Zeitzone nicht. Wähle eine in der offiziellen App.',
    noSunLocation:
        'Die Bridge braucht den Standort deines Zuhauses, um die Dämmerung zu kennen.',
    lightsFull: 'Die Bridge hat keinen Platz für weitere Lampen.',
    groupsFull:
        'Die Bridge hat keinen Platz für weitere Gruppen. Lösche zuerst eine.',
    scenesFull:
        'Die Bridge hat keinen Platz für weitere Szenen. Lösche einige unter „Presets“.',
    schedulesFull:
        'Die Bridge hat keinen Platz für weitere Zeitpläne. Lösche zuerst einen.',
    sensorsFull: 'Die Bridge hat keinen Platz für weitere Sensoren.',
    manyFades:
        'So viele Wecker haben einen Übergang, dass jeder auf der Bridge Platz sparen muss.',
    rulesFull: 'Die Bridge hat keinen Platz für weitere Regeln.',
    ruleRefused: 'Die Bridge hat eine dafür nötige Regel abgelehnt.',
    bridgeTooOld: 'Die Software der Bridge ist dafür zu alt.',
    noLights: 'Keine der zugehörigen Lampen ist verfügbar.',
    noRoom: 'Der Raum ist nicht mehr auf der Bridge. Wähle einen anderen.',
    noAccessory: 'Die Bridge führt dieses Gerät nicht auf.',
    accessoryInUse: 'Eine andere App verwendet dieses Gerät.',
    notOwned: 'Dieser Effekt wurde nicht gekauft.',
    noStore: 'Käufe sind in dieser Version von Evenglow nicht verfügbar.',
    storeUnreachable:
        'Der Store ist nicht erreichbar. Versuche es später erneut.',
    noMicrophone:
        'Musik braucht das Mikrofon, um den Takt zu hören. Erlaube es in den Einstellungen des Telefons.',
    microphoneBusy:
        'Das Mikrofon ließ sich nicht starten. Vielleicht nutzt es eine andere App.',
    noPosition:
        'Das Telefon konnte seinen Standort nicht genau bestimmen. Prüfe, ob der Standort an ist und Evenglow den genauen Standort nutzen darf.',
    previewOutdated:
        'Die Lampen oder Gruppen der Bridge haben sich seit der Vorschau geändert. Prüfe sie noch einmal.',
    secretsLocked:
        'Der sichere Speicher ist gesperrt. Entsperre das Telefon und versuche es erneut.',
    storageFailed:
        'Der Speicher des Telefons meldet einen Fehler, deine letzten Änderungen sind nicht gespeichert. Schaffe Platz und versuche es erneut.',
    storageFull:
        'Das ist mehr, als Evenglow auf einem Telefon speichern kann. Es müssen weniger Presets sein.',
    unexpected: 'Etwas ist schiefgelaufen. Versuche es erneut.',
}

export const invalid = {
    nameMissing: 'Gib einen Namen ein',
    nameTooLong: 'Verwende höchstens 32 Zeichen',
    nameTooLongForBridge:
        'Zu lang für die Bridge: Umlaute und Emojis zählen mehrfach',
    nameHasPercent: 'Die Bridge kann kein % in Namen speichern',
    noWeekday: 'Wähle mindestens einen Tag',
    noLight: 'Wähle mindestens eine Lampe',
    noAction: 'Wähle, was die Lampen tun',
    sameStart: 'Dann beginnt schon eine andere Tageszeit',
    presetOutsideRoom: 'Wähle etwas für Lampen in diesem Raum',
    pastTime: 'Wähle einen Zeitpunkt in der Zukunft',
    pastDate: 'Wähle einen Tag nach heute',
    dayHasPassed: 'Wähle heute oder einen späteren Tag',
    beforeFirstDay: 'Wähle keinen Tag vor dem ersten',
    badBedtime: 'Wähle eine Zeit zwischen 19 Uhr und 2 Uhr',
    noRoomOrAlarm: 'Wähle mindestens einen Raum oder Wecker',
    wouldNotFire:
        'Dann würde der Wecker nicht auslösen. Prüfe sein Ende und „Nur bei Dunkelheit“',
    endAtStart:
        'Wähle ein Ende, das weder der Beginn ist noch im Übergang liegt',
    skippedTime: 'Diese Uhrzeit entfällt an dem Tag durch die Zeitumstellung',
    badDuration: 'Gib ganze Zahlen ein, von 1 Minute bis 24 Stunden',
    badSerial:
        'Eine Seriennummer hat 6 Buchstaben oder Ziffern. Gib bis zu 10 ein',
    empty: 'Gib eine Adresse ein',
    badHost: 'Gib einen Hostnamen oder eine IPv4-Adresse ein',
    badPort: 'Der Port muss eine Zahl von 1 bis 65535 sein',
    noAnswer:
        'Unter dieser Adresse antwortet nichts. Prüfe sie in der Geräteliste deines Routers und ob dieses Telefon im selben Netzwerk ist',
    notABridge:
        'Das Gerät unter dieser Adresse ist keine Hue Bridge. Suche die Bridge in der Geräteliste deines Routers',
    busy: 'Das Gerät unter dieser Adresse ist ausgelastet. Versuche es gleich noch einmal',
}
