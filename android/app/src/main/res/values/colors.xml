<!-- The tokens of src/constants/theme.js, with the alpha channel first. -->
<resources>
    <color name="theme_background">#FAF8F3</color>
    <color name="theme_surface">#FFFFFF</color>
    <color name="theme_surface_muted">#F1EFE9</color>
    <color name="theme_text">#17211B</color>
    <color name="theme_primary">#2F6F3F</color>
    <color name="theme_brand">#173F27</color>
    <color name="theme_brand_gradient_end">#2F6F3F</color>
    <color name="theme_brand_control">#24FFFFFF</color>
    <color name="theme_on_brand">#FFFFFF</color>
    <color name="theme_on_brand_muted">#DCEBE0</color>
</resources>
