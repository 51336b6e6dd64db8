//! How an address is displayed.

/// Countries that write the house number before the street.
const NUMBER_FIRST_COUNTRIES: &[&str] = &[
    "AE", "AU", "CA", "FR", "GB", "GH", "HK", "IE", "IN", "JM", "KE", "LK", "LU", "MA", "MC", "MT",
    "MY", "NG", "NZ", "PH", "PK", "PR", "SG", "TH", "US", "VN", "ZA",
];

const UPPER_CASE_WORDS: &[&str] = &["NE", "NW", "SE", "SW", "US", "II", "III", "IV"];

/// `country` is the business's. The postcode stands in for a missing city.
pub fn format_address(
    house_number: &str,
    street: &str,
    city: &str,
    postcode: &str,
    country: &str,
) -> String {
    let first_line = if NUMBER_FIRST_COUNTRIES.contains(&country) {
        format!("{house_number} {street}")
    } else {
        format!("{street} {house_number}")
    };
    match [city, postcode]
        .into_iter()
        .find(|locality| !locality.is_empty())
    {
        Some(locality) => format!("{first_line}, {locality}"),
        None => first_line,
    }
}

/// Converts a name written in a single case. A name in mixed case is kept.
pub fn normalize_case(name: &str) -> String {
    if name.contains(char::is_lowercase) && name.contains(char::is_uppercase) {
        return name.to_owned();
    }
    name.split_inclusive([' ', '-', '/', '(', '.'])
        .map(capitalize_word)
        .collect()
}

fn capitalize_word(word: &str) -> String {
    if UPPER_CASE_WORDS.contains(&word.trim_end()) {
        return word.to_owned();
    }
    let lower_case = word.to_lowercase();
    let has_name_prefix = ["mc", "o'", "d'"]
        .iter()
        .any(|prefix| lower_case.starts_with(prefix));
    let mut capitalized = String::with_capacity(word.len());
    for (index, character) in lower_case.chars().enumerate() {
        if index == 0 || has_name_prefix && index == 2 {
            capitalized.extend(character.to_uppercase());
        } else {
            capitalized.push(character);
        }
    }
    capitalized
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalize_case_converts_upper_case() {
        let names = [
            "MCGEE AVE NW",
            "O'BRIEN ST",
            "SIXTY-FIFTH ST",
            "5TH AVE",
            "KING'S RD",
        ];

        assert_eq!(
            names.map(normalize_case),
            [
                "McGee Ave NW",
                "O'Brien St",
                "Sixty-Fifth St",
                "5th Ave",
                "King's Rd"
            ]
        );
    }

    #[test]
    fn normalize_case_keeps_mixed_case() {
        assert_eq!(normalize_case("Rue de la Paix"), "Rue de la Paix");
    }

    #[test]
    fn format_address_follows_the_country() {
        assert_eq!(
            format_address("3", "Städtle", "Vaduz", "9490", "LI"),
            "Städtle 3, Vaduz"
        );
    }
}
