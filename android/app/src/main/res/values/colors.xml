<resources>
    <color name="primary">@color/light_primary</color>
    <color name="primary_text">@color/light_primary_text</color>
    <color name="screen_background">@color/light_screen_background</color>
    <color name="card_background">@color/light_card_background</color>
    <color name="text">@color/light_text</color>
    <color name="caption_text">@color/light_caption_text</color>
    <color name="danger">@color/light_danger</color>
    <color name="danger_background">@color/light_danger_background</color>
</resources>
