<!-- The values of src/theme/colors.ts. -->
<resources>
    <color name="light_primary">#1344FF</color>
    <color name="light_on_primary">#FFFFFF</color>
    <color name="light_primary_text">#1344FF</color>
    <color name="light_screen_background">#F1F3F5</color>
    <color name="light_card_background">#FFFFFF</color>
    <color name="light_neutral_background">#F1F3F5</color>
    <color name="light_text">#1A1A1A</color>
    <color name="light_secondary_text">#4B5563</color>
    <color name="light_caption_text">#636B78</color>
    <color name="light_danger">#C81E1E</color>
    <color name="light_danger_background">#FEF2F2</color>
    <color name="light_warning">#B45309</color>
    <color name="light_warning_background">#FFFBEB</color>
    <color name="light_success">#15803D</color>

    <color name="dark_primary">#3D66FF</color>
    <color name="dark_on_primary">#FFFFFF</color>
    <color name="dark_primary_text">#8FA8FF</color>
    <color name="dark_screen_background">#0C0F14</color>
    <color name="dark_card_background">#171B22</color>
    <color name="dark_neutral_background">#222731</color>
    <color name="dark_text">#F3F4F6</color>
    <color name="dark_secondary_text">#C3C8D0</color>
    <color name="dark_caption_text">#9CA3AF</color>
    <color name="dark_danger">#FF8A8A</color>
    <color name="dark_danger_background">#3A1A1D</color>
    <color name="dark_warning">#FBBF24</color>
    <color name="dark_warning_background">#35290E</color>
    <color name="dark_success">#4ADE80</color>
</resources>
