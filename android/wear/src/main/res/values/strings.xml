<resources xmlns:tools="http://schemas.android.com/tools" tools:locale="nl">
    <string name="wordmark">zometeen</string>
    <string name="departures">Vertrektijden</string>
    <string name="nearby">Dichtbij</string>
    <string name="saved_journeys">Bewaarde reizen</string>
    <string name="disruptions">Storingen</string>
    <string name="direction_departures">Vertrek</string>
    <string name="direction_arrivals">Aankomst</string>

    <string name="retry">Opnieuw proberen</string>
    <string name="open_settings">Open instellingen</string>
    <string name="loading">Bijwerken…</string>

    <string name="never_synchronised">Open Zometeen op je telefoon om te beginnen</string>
    <string name="phone_unreachable">Telefoon niet bereikbaar</string>
    <string name="position_unavailable">Locatie niet gevonden</string>
    <string name="invalid_reply">Werk Zometeen bij op je telefoon en je horloge</string>
    <string name="location_denied">Geef toegang tot je locatie voor haltes in de buurt</string>
    <string name="background_location_hint">Sta locatie altijd toe, dan tonen je tegel en wijzerplaat de dichtstbijzijnde halte, ook als de app dicht is</string>
    <string name="favourite_stop">Favoriet: %1$s</string>
    <string name="no_favourites">Kies je favoriete haltes op je telefoon</string>
    <string name="no_saved_journeys">Bewaar een reis op je telefoon om hem hier te volgen</string>
    <string name="journey_deleted">Deze reis is verwijderd</string>
    <string name="journey_ended">Deze reis is voorbij</string>
    <string name="disruption_removed">Deze melding is niet meer beschikbaar</string>
    <string name="step_next">Volgende stap</string>
    <string name="step_passed">Voorbij</string>

    <string name="complication_no_departure">–</string>
    <string name="complication_disruption_count">⚠ %1$d</string>
    <string name="complication_stale_time">%1$s verouderd</string>
    <string name="complication_preview_short_title">12 Amstelstation</string>
    <string name="complication_preview_short_text">09:59</string>
    <string name="complication_preview_long_title">Leidseplein · ⚠ 2 · 09:56</string>
    <string name="complication_preview_long_text">09:59 12 Amstelstation · 10:01 397 Schiphol Airport</string>
</resources>
