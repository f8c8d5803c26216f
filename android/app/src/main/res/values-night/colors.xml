<resources>
    <color name="theme_background">#0F172A</color>
    <color name="theme_surface">#1E293B</color>
    <color name="theme_surface_muted">#273549</color>
    <color name="theme_text">#F1F5F9</color>
    <color name="theme_primary">#6FCF85</color>
</resources>
