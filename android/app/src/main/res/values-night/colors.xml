<resources>
    <color name="primary">@color/dark_primary</color>
    <color name="primary_text">@color/dark_primary_text</color>
    <color name="screen_background">@color/dark_screen_background</color>
    <color name="card_background">@color/dark_card_background</color>
    <color name="text">@color/dark_text</color>
    <color name="caption_text">@color/dark_caption_text</color>
    <color name="danger">@color/dark_danger</color>
    <color name="danger_background">@color/dark_danger_background</color>
</resources>
